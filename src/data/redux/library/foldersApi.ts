import {folderDeleted} from 'src/data/redux/events';
import type {AppThunk} from 'src/data/redux/types';
import type {Folder} from 'src/domain/library/types';
import {libraryApi, refreshQueries} from './libraryApi';

export const foldersApi = libraryApi.injectEndpoints({
  endpoints: build => ({
    listFolders: build.query<Folder[], void>({
      query:
        () =>
        ({repositories}) =>
          repositories.folders.list(),
      providesTags: ['Folder'],
    }),
  }),
});

/** Inserts or renames `folder`. Rejects if the write fails. */
export function saveFolder(folder: Folder): AppThunk<Promise<void>> {
  return (dispatch, _getState, {repositories, enqueueWrite}) =>
    enqueueWrite(async () => {
      await repositories.folders.save(folder);
      await dispatch(refreshQueries(['Folder']));
    });
}

/** Deletes a folder and keeps its contents. Rejects if the write fails. */
export function deleteFolder(folderId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, {repositories, enqueueWrite}) =>
    enqueueWrite(async () => {
      await repositories.folders.delete(folderId);
      dispatch(folderDeleted(folderId));
      await dispatch(refreshQueries(['Folder', 'Flow', 'Note']));
    });
}
