import type {Flow} from 'src/domain/flow/types';
import type {NoteEntry} from 'src/domain/library/types';
import {computeEntryTimes, type EntryTime} from 'src/domain/note/timing';
import type {Translate} from 'src/i18n/types';
import type {NoteContent} from './useNoteContent';

/** An entry with everything that is needed to display it. */
export interface ResolvedEntry extends NoteEntry, EntryTime {
  readonly index: number;
  /** Null if `flowId` is null or the flow is unreadable. */
  readonly flow: Flow | null;
  /** What `displayTitle` is while `title` is empty. */
  readonly defaultTitle: string;
  readonly displayTitle: string;
}

export function resolveEntries(
  t: Translate,
  {note, flows}: NoteContent,
): ResolvedEntry[] {
  const times = computeEntryTimes(note.entries);
  return note.entries.map((entry, index) => {
    const flow = flows.find(({id}) => id === entry.flowId) ?? null;
    const defaultTitle =
      flow?.title ??
      t(
        entry.flowId === null
          ? 'notes.untitledActivity'
          : 'notes.unreadableFlow',
      );
    return {
      ...entry,
      ...times[index],
      index,
      flow,
      defaultTitle,
      displayTitle: entry.title.trim() || defaultTitle,
    };
  });
}
