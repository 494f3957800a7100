import type {ReactElement} from 'react';
import {IconButton} from 'src/components/IconButton';
import {PromptSheet} from 'src/components/PromptSheet';
import {Sheet} from 'src/components/Sheet';
import {isSameName} from 'src/domain/library/names';
import type {Folder} from 'src/domain/library/types';
import {MAX_NAME_LENGTH} from 'src/domain/limits';
import {useTranslation} from 'src/i18n';
import type {LibraryFilters} from 'src/scenes/home/filter-bar/useLibraryFilters';
import {FolderList} from './FolderList';
import type {HomeSheets} from './useHomeSheets';

interface Props {
  readonly sheets: HomeSheets;
  readonly filters: LibraryFilters;
  readonly onDelete: (folder: Folder) => void;
}

/** The folder picker, the "Move to folder" sheet and the folder name prompt. */
export function FolderSheets({sheets, filters, onDelete}: Props): ReactElement {
  const t = useTranslation();
  const {sheet, openSheet, closeSheet} = sheets;
  const {folders} = filters;
  const renamedFolder = sheet?.type === 'renameFolder' ? sheet.folder : null;

  function validateName(name: string): string | null {
    const isDuplicate = folders.some(
      folder =>
        folder.id !== renamedFolder?.id && isSameName(folder.name, name),
    );
    return isDuplicate ? t('home.folders.duplicateName') : null;
  }

  return (
    <>
      <Sheet
        isOpen={sheet?.type === 'folders'}
        onClose={closeSheet}
        title={t('home.folders.title')}>
        <FolderList
          folders={folders}
          selectedId={filters.query.folderId}
          nullOption={{
            title: t('home.folders.all'),
            icon: 'folder-multiple-outline',
          }}
          onSelect={folder => {
            filters.selectFolder(folder?.id ?? null);
            closeSheet();
          }}
          onCreate={() => openSheet({type: 'newFolder'})}
          renderButtons={folder => (
            <>
              <IconButton
                icon="pencil-outline"
                label={t('home.folders.rename', {name: folder.name})}
                onPress={() => openSheet({type: 'renameFolder', folder})}
              />
              <IconButton
                icon="trash-can-outline"
                label={t('home.folders.delete', {name: folder.name})}
                onPress={() => {
                  closeSheet();
                  onDelete(folder);
                }}
              />
            </>
          )}
        />
      </Sheet>
      <Sheet
        isOpen={sheet?.type === 'move'}
        onClose={closeSheet}
        title={t('home.menu.move')}>
        {sheet?.type === 'move' && (
          <FolderList
            folders={folders}
            selectedId={sheet.item.folderId}
            nullOption={{
              title: t('home.folders.none'),
              icon: 'folder-off-outline',
            }}
            onSelect={folder => {
              sheets.moveItem(sheet.item, folder);
              closeSheet();
            }}
            onCreate={() =>
              openSheet({type: 'moveToNewFolder', item: sheet.item})
            }
          />
        )}
      </Sheet>
      <PromptSheet
        isOpen={
          renamedFolder !== null ||
          sheet?.type === 'newFolder' ||
          sheet?.type === 'moveToNewFolder'
        }
        title={t(
          renamedFolder ? 'home.folders.renameTitle' : 'home.folders.create',
        )}
        label={t('common.name')}
        initialText={renamedFolder?.name}
        maxLength={MAX_NAME_LENGTH}
        validate={validateName}
        onSubmit={sheets.submitFolderName}
        onClose={closeSheet}
      />
    </>
  );
}
