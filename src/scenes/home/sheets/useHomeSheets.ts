import {useCallback, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useToast} from 'src/components/Toast';
import {noteDrafted} from 'src/data/redux/drafts/draftsSlice';
import {useAppDispatch} from 'src/data/redux/hooks';
import {saveFolder} from 'src/data/redux/library/foldersApi';
import {updateItem, type ItemChanges} from 'src/data/redux/library/itemThunks';
import {createId} from 'src/domain/createId';
import {duplicateItem, isNote, type FlowOrNote} from 'src/domain/library/items';
import type {Folder, LibraryItemKind} from 'src/domain/library/types';
import type {FlowCreation} from 'src/features/purchases/useFlowCreation';
import {useTranslation} from 'src/i18n';
import type {LibraryFilters} from 'src/scenes/home/filter-bar/useLibraryFilters';

export type HomeSheet =
  | {
      readonly type: 'menu' | 'move' | 'moveToNewFolder' | 'tags' | 'share';
      readonly item: FlowOrNote;
    }
  | {readonly type: 'folders' | 'newFolder'}
  | {readonly type: 'renameFolder'; readonly folder: Folder};

export interface HomeSheets {
  /** The open sheet, if any. */
  readonly sheet: HomeSheet | null;
  openSheet(sheet: HomeSheet): void;
  openMenu(item: FlowOrNote): void;
  closeSheet(): void;
  togglePinned(item: FlowOrNote): void;
  setTags(item: FlowOrNote, tags: readonly string[]): void;
  moveItem(item: FlowOrNote, folder: Folder | null): void;
  addDuplicate(item: FlowOrNote): void;
  /** Completes the open folder name prompt. Rejects if the write fails. */
  submitFolderName(name: string): Promise<void>;
}

export function useHomeSheets(
  kind: LibraryItemKind,
  filters: LibraryFilters,
  creation: FlowCreation,
): HomeSheets {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [sheet, setSheet] = useState<HomeSheet | null>(null);
  // A second tap can arrive before the menu has closed.
  const canDuplicateRef = useRef(false);

  const openSheet = useCallback((nextSheet: HomeSheet) => {
    Keyboard.dismiss();
    setSheet(nextSheet);
  }, []);

  const openMenu = useCallback(
    (item: FlowOrNote) => {
      canDuplicateRef.current = true;
      openSheet({type: 'menu', item});
    },
    [openSheet],
  );

  function applyChanges(
    item: FlowOrNote,
    changes: ItemChanges,
    successMessage?: string,
  ): void {
    dispatch(updateItem(item, changes)).then(
      () => successMessage && showToast(successMessage),
      () => showToast(t('common.saveFailed')),
    );
  }

  function moveItem(item: FlowOrNote, folder: Folder | null): void {
    applyChanges(
      item,
      {folderId: folder?.id ?? null},
      folder
        ? t('home.folders.moved', {name: folder.name})
        : t('home.folders.removed'),
    );
  }

  async function addDuplicate(item: FlowOrNote): Promise<void> {
    if (!canDuplicateRef.current) {
      return;
    }
    canDuplicateRef.current = false;
    const copy = duplicateItem(item, title => t('home.copyTitle', {title}));
    if (isNote(copy)) {
      dispatch(noteDrafted(copy));
    } else if (!(await creation.requestFlow(copy))) {
      return;
    }
    showToast(t('home.duplicated'));
  }

  async function submitFolderName(name: string): Promise<void> {
    const id = sheet?.type === 'renameFolder' ? sheet.folder.id : createId();
    const folder = {id, name, kind};
    await dispatch(saveFolder(folder));
    if (sheet?.type === 'moveToNewFolder') {
      moveItem(sheet.item, folder);
    } else if (sheet?.type === 'newFolder') {
      filters.selectFolder(id);
    }
  }

  return {
    sheet,
    openSheet,
    openMenu,
    closeSheet: () => setSheet(null),
    togglePinned: item => applyChanges(item, {pinned: !item.pinned}),
    setTags: (item, tags) => applyChanges(item, {tags}),
    moveItem,
    addDuplicate,
    submitFolderName,
  };
}
