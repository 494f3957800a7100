import {useState, type ComponentProps} from 'react';
import type {Dialog} from 'src/components/Dialog';
import {useToast} from 'src/components/Toast';
import {useAppDispatch} from 'src/data/redux/hooks';
import {deleteFolder} from 'src/data/redux/library/foldersApi';
import {
  deleteFlow,
  deleteNote,
  listNoteTitlesByFlow,
} from 'src/data/redux/library/itemThunks';
import type {AppThunk} from 'src/data/redux/types';
import type {
  Folder,
  LibraryItem,
  LibraryItemKind,
} from 'src/domain/library/types';
import {useTranslation} from 'src/i18n';
import type {Translate} from 'src/i18n/types';

type ItemReference = Pick<LibraryItem, 'id' | 'title'>;

interface DeletionRequest {
  readonly title: string;
  readonly message: string;
  readonly thunk: AppThunk<Promise<void>>;
}

export interface Deletion {
  /** Null while no deletion awaits confirmation. */
  readonly dialog: ComponentProps<typeof Dialog> | null;
  requestItemDeletion(item: ItemReference): void;
  requestFolderDeletion(folder: Folder): void;
}

function formatFlowWarning(
  t: Translate,
  noteTitles: readonly string[],
): string {
  if (noteTitles.length === 0) {
    return t('home.deleteItem.flow');
  }
  return [
    t('home.deleteItem.usedFlow', {count: noteTitles.length}),
    ...noteTitles.map(title => `• ${title}`),
  ].join('\n');
}

export function useDeletion(kind: LibraryItemKind): Deletion {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [request, setRequest] = useState<DeletionRequest | null>(null);
  const showFailure = (): void => showToast(t('common.deleteFailed'));

  async function buildItemRequest(
    item: ItemReference,
  ): Promise<DeletionRequest> {
    const title = t('home.deleteItem.title', {title: item.title});
    if (kind === 'note') {
      return {
        title,
        message: t('home.deleteItem.note'),
        thunk: deleteNote(item.id),
      };
    }
    const noteTitles = await dispatch(listNoteTitlesByFlow(item.id));
    return {
      title,
      message: formatFlowWarning(t, noteTitles),
      thunk: deleteFlow(item.id),
    };
  }

  return {
    dialog: request && {
      title: request.title,
      message: request.message,
      confirmLabel: t('common.delete'),
      onConfirm: () => {
        setRequest(null);
        dispatch(request.thunk).catch(showFailure);
      },
      onCancel: () => setRequest(null),
    },
    requestItemDeletion: item =>
      buildItemRequest(item).then(setRequest, showFailure),
    requestFolderDeletion: ({id, name}) =>
      setRequest({
        title: t('home.folders.deleteTitle', {name}),
        message: t('home.folders.deleteMessage'),
        thunk: deleteFolder(id),
      }),
  };
}
