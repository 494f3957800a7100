import {format} from 'date-fns/format';
import type {AppThunk} from 'src/data/redux/types';
import type {Library} from 'src/domain/backup/library';
import {serializeBackupFile} from 'src/domain/backup/serializeBackupFile';
import {readLibrary, type LibrarySnapshot} from './readLibrary';

export function takeLibrarySnapshot(): AppThunk<Promise<LibrarySnapshot>> {
  return (dispatch, _getState, {enqueueWrite}) =>
    enqueueWrite(() => dispatch(readLibrary()));
}

/** Writes `library` to a backup file and opens the share sheet. Writes nothing if the result is "tooLarge". */
export function shareBackup(
  library: Library,
): AppThunk<Promise<'shared' | 'tooLarge'>> {
  return async (_dispatch, _getState, {fileSharing}) => {
    const createdAt = Date.now();
    const text = serializeBackupFile(library, createdAt);
    if (text === null) {
      return 'tooLarge';
    }
    const path = await fileSharing.createCachePath(
      `Paralela-${format(createdAt, 'yyyy-MM-dd')}.ffb`,
    );
    await fileSharing.writeFile(path, text, 'utf8');
    await fileSharing.shareFiles([path], 'application/octet-stream');
    return 'shared';
  };
}
