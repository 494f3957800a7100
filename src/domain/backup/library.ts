import type {Flow, Formation} from 'src/domain/flow/types';
import type {Folder, Note, Team} from 'src/domain/library/types';

/** Everything that the user has made or received. It excludes purchases and preferences. */
export interface Library {
  readonly flows: readonly Flow[];
  readonly notes: readonly Note[];
  readonly folders: readonly Folder[];
  readonly formations: readonly Formation[];
  readonly team: Team | null;
}

export function isLibraryEmpty({
  flows,
  notes,
  folders,
  formations,
  team,
}: Library): boolean {
  return (
    team === null &&
    [flows, notes, folders, formations].every(records => records.length === 0)
  );
}
