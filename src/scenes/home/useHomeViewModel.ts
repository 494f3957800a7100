import {useCallback} from 'react';
import {Keyboard} from 'react-native';
import {noteDrafted} from 'src/data/redux/drafts/draftsSlice';
import {useAppDispatch} from 'src/data/redux/hooks';
import {refreshQueries} from 'src/data/redux/library/libraryApi';
import {
  createEmptyNote,
  isNote,
  type FlowOrNote,
} from 'src/domain/library/items';
import {hasTextOrTagFilter} from 'src/domain/library/query';
import type {LibraryItemKind} from 'src/domain/library/types';
import {useItemList, type PagedList} from 'src/features/library/useItemList';
import {useFlowCreation} from 'src/features/purchases/useFlowCreation';
import type {UpgradeSheetProps} from 'src/features/purchases/useUpgradeSheet';
import {useTranslation} from 'src/i18n';
import {useAppNavigation} from 'src/navigation/routes';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {
  useLibraryFilters,
  type LibraryFilters,
} from './filter-bar/useLibraryFilters';
import {getFirstPageSize} from './item-grid/getFirstPageSize';
import {useHomeSheets, type HomeSheets} from './sheets/useHomeSheets';
import {useDeletion, type Deletion} from './useDeletion';

type HomeStatus = 'loading' | 'error' | 'empty' | 'noResults' | 'ready';

interface HomeViewModel {
  readonly status: HomeStatus;
  readonly filters: LibraryFilters;
  readonly list: PagedList<FlowOrNote>;
  readonly sheets: HomeSheets;
  readonly deletion: Deletion;
  readonly upgradeSheet: UpgradeSheetProps;
  readonly createLabel: string;
  createItem(): void;
  openItem(item: FlowOrNote): void;
  openSamples(): void;
  retry(): void;
}

function getListStatus(list: PagedList<FlowOrNote>): HomeStatus {
  const {status, items, unreadableItems, loadedQuery} = list;
  if (status !== 'ready' || items.length + unreadableItems.length > 0) {
    return status;
  }
  return loadedQuery.folderId !== null || hasTextOrTagFilter(loadedQuery)
    ? 'noResults'
    : 'empty';
}

export function useHomeViewModel(kind: LibraryItemKind): HomeViewModel {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const creation = useFlowCreation();
  const filters = useLibraryFilters(kind);
  const firstPageSize = getFirstPageSize(useWindowLayout());
  const list = useItemList(kind, filters.query, firstPageSize);
  const sheets = useHomeSheets(kind, filters, creation);
  const deletion = useDeletion(kind);
  const {folderId} = filters.query;

  const openItem = useCallback(
    (item: FlowOrNote) => {
      Keyboard.dismiss();
      if (isNote(item)) {
        navigation.navigate('NoteEditor', {noteId: item.id});
      } else {
        navigation.navigate('Board', {flowId: item.id});
      }
    },
    [navigation],
  );

  async function createItem(): Promise<void> {
    Keyboard.dismiss();
    const isAllowed = kind === 'note' || (await creation.requireFreeSlot());
    // The scene still receives taps while it animates out, but it has lost focus by then.
    if (!isAllowed || !navigation.isFocused()) {
      return;
    }
    // The search text and the tags would hide the new item on return.
    filters.clearTextAndTags();
    if (kind === 'note') {
      const note = createEmptyNote(t('home.defaultNoteTitle'), folderId);
      dispatch(noteDrafted(note));
      openItem(note);
    } else {
      navigation.navigate('NewFlow', {folderId});
    }
  }

  return {
    status: filters.hasError ? 'error' : getListStatus(list),
    filters,
    list,
    sheets,
    deletion,
    upgradeSheet: creation.upgradeSheet,
    createLabel: t(kind === 'flow' ? 'home.newFlow' : 'home.newNote'),
    createItem,
    openItem,
    openSamples: () => navigation.navigate('Samples', {kind: 'practice'}),
    retry: () => dispatch(refreshQueries()),
  };
}
