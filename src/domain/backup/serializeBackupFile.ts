import {MAX_BACKUP_FILE_BYTES} from 'src/domain/limits';
import {detachMissingFlows} from 'src/domain/share-file/detachMissingFlows';
import {parseShareFile} from 'src/domain/share-file/parseShareFile';
import {
  countUtf8Bytes,
  serializeFile,
} from 'src/domain/share-file/serializeFile';
import type {Library} from './library';

/**
 * Returns the text of a `.ffb` file, or null if it would exceed MAX_BACKUP_FILE_BYTES. Throws if the
 * parser rejects the text, because a backup that fails only at restore time loses the library.
 */
export function serializeBackupFile(
  {flows, notes, folders, formations, team}: Library,
  createdAt: number,
): string | null {
  const flowIds = new Set(flows.map(({id}) => id));
  const text = serializeFile(
    'paralela.backup',
    {
      createdAt,
      team,
      folders,
      formations,
      flows,
      notes: notes.map(note => detachMissingFlows(note, flowIds)),
    },
    MAX_BACKUP_FILE_BYTES,
  );
  if (text === null) {
    return null;
  }
  const result = parseShareFile(text, countUtf8Bytes(text));
  if (!result.isValid) {
    throw new Error(`the serialised backup is invalid: ${result.message}`);
  }
  return text;
}
