import type {Note} from 'src/domain/library/types';

/** Clears each entry's flowId that is not in `flowIds`. The entry keeps its text and minutes. */
export function detachMissingFlows(
  note: Note,
  flowIds: ReadonlySet<string>,
): Note {
  return {
    ...note,
    entries: note.entries.map(entry =>
      entry.flowId === null || flowIds.has(entry.flowId)
        ? entry
        : {...entry, flowId: null},
    ),
  };
}
