import {refreshQueries} from 'src/data/redux/library/libraryApi';
import type {AppThunk} from 'src/data/redux/types';
import type {ShareFile} from 'src/domain/schema/fileSchema';
import {buildReceivedItems} from 'src/domain/share-file/buildReceivedItems';

/** Adds the content of `file` to the library in one transaction. Rejects if the write fails. */
export function importShareFile(file: ShareFile): AppThunk<Promise<void>> {
  return (dispatch, _getState, {repositories, enqueueWrite}) =>
    enqueueWrite(async () => {
      await repositories.saveBatch(buildReceivedItems(file));
      await dispatch(refreshQueries(['Flow', 'Note']));
    });
}
