import type {LibraryItem} from 'src/domain/library/types';
import type {Library} from './library';

type IdMapper = (backupId: string) => string;

/** Maps the id of a backup record that is not on the device to that of a device-only record with the same key. */
function createIdMapper<Value extends {readonly id: string}>(
  backupRecords: readonly Value[],
  localRecords: readonly Value[],
  getKey: (record: Value) => string,
): IdMapper {
  const backupIds = new Set(backupRecords.map(({id}) => id));
  const localIds = new Set(localRecords.map(({id}) => id));
  const backupIdsByKey = new Map(
    backupRecords
      .filter(({id}) => !localIds.has(id))
      .map(record => [getKey(record), record.id]),
  );
  const localIdsByBackupId = new Map(
    localRecords
      .filter(({id}) => !backupIds.has(id))
      .map(record => [backupIdsByKey.get(getKey(record)), record.id]),
  );
  return backupId => localIdsByBackupId.get(backupId) ?? backupId;
}

/**
 * Gives the backup's folders and members the ids of those that the user has entered again on this
 * device, so that a restore does not duplicate them.
 */
export function adoptLocalIds(backup: Library, local: Library): Library {
  const mapFolderId = createIdMapper(
    backup.folders,
    local.folders,
    ({kind, name}) => `${kind} ${name.toLowerCase()}`,
  );
  const mapMemberId = createIdMapper(
    backup.team?.members ?? [],
    local.team?.members ?? [],
    ({number, name}) => `${number} ${name.toLowerCase()}`,
  );
  const getFolderId = ({folderId}: LibraryItem): string | null =>
    folderId && mapFolderId(folderId);
  return {
    flows: backup.flows.map(flow => ({
      ...flow,
      folderId: getFolderId(flow),
      pieces: flow.pieces.map(piece =>
        piece.memberId === null
          ? piece
          : {...piece, memberId: mapMemberId(piece.memberId)},
      ),
    })),
    notes: backup.notes.map(note => ({...note, folderId: getFolderId(note)})),
    folders: backup.folders.map(folder => ({
      ...folder,
      id: mapFolderId(folder.id),
    })),
    formations: backup.formations,
    team: backup.team && {
      ...backup.team,
      members: backup.team.members.map(member => ({
        ...member,
        id: mapMemberId(member.id),
      })),
    },
  };
}
