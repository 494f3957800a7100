import {useMemo, type ReactElement} from 'react';
import type {ListRowProps} from 'src/components/ListRow';
import {MenuSheet} from 'src/components/MenuSheet';
import {Sheet} from 'src/components/Sheet';
import {isNote, type FlowOrNote} from 'src/domain/library/items';
import {ShareSheet, type ShareSubject} from 'src/features/export/ShareSheet';
import {useTranslation} from 'src/i18n';
import type {LibraryFilters} from 'src/scenes/home/filter-bar/useLibraryFilters';
import {TagForm} from './TagForm';
import type {HomeSheets} from './useHomeSheets';

interface Props {
  readonly sheets: HomeSheets;
  readonly filters: LibraryFilters;
  readonly onDelete: (item: FlowOrNote) => void;
}

function toShareSubject(item: FlowOrNote): ShareSubject {
  return isNote(item) ? {type: 'note', note: item} : {type: 'flow', flow: item};
}

/** A card's menu, and the tag and share sheets that it opens. */
export function ItemSheets({sheets, filters, onDelete}: Props): ReactElement {
  const t = useTranslation();
  const {sheet, openSheet, closeSheet} = sheets;
  const shareSubject = useMemo(
    () => (sheet?.type === 'share' ? toShareSubject(sheet.item) : null),
    [sheet],
  );

  function buildMenuItems(item: FlowOrNote): ListRowProps[] {
    return [
      {
        icon: item.pinned ? 'pin-off-outline' : 'pin-outline',
        title: t(item.pinned ? 'home.menu.unpin' : 'home.menu.pin'),
        onPress: () => sheets.togglePinned(item),
      },
      {
        icon: 'folder-move-outline',
        title: t('home.menu.move'),
        onPress: () => openSheet({type: 'move', item}),
      },
      {
        icon: 'tag-outline',
        title: t('home.menu.tags'),
        onPress: () => openSheet({type: 'tags', item}),
      },
      {
        icon: 'content-copy',
        title: t('home.menu.duplicate'),
        onPress: () => sheets.addDuplicate(item),
      },
      {
        icon: 'share-variant-outline',
        title: t('common.share'),
        onPress: () => openSheet({type: 'share', item}),
      },
      {
        icon: 'trash-can-outline',
        title: t('common.delete'),
        isDestructive: true,
        onPress: () => onDelete(item),
      },
    ];
  }

  return (
    <>
      <MenuSheet
        isOpen={sheet?.type === 'menu'}
        onClose={closeSheet}
        title={sheet?.type === 'menu' ? sheet.item.title : ''}
        items={sheet?.type === 'menu' ? buildMenuItems(sheet.item) : []}
      />
      <Sheet
        isOpen={sheet?.type === 'tags'}
        onClose={closeSheet}
        title={t('home.menu.tags')}>
        {sheet?.type === 'tags' && (
          <TagForm
            initialTags={sheet.item.tags}
            knownTags={filters.knownTags}

            onSubmit={tags => {
              sheets.setTags(sheet.item, tags);
              closeSheet();
            }}
            onCancel={closeSheet}
          />
        )}
      </Sheet>
      <ShareSheet subject={shareSubject} onClose={closeSheet} />
    </>
  );
}
