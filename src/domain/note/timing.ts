import type {Note, NoteEntry} from 'src/domain/library/types';

/** The interval of an entry, in minutes from the start of its note. */
export interface EntryTime {
  readonly startMinute: number;
  readonly endMinute: number;
}

export function getTotalMinutes(note: Pick<Note, 'entries'>): number {
  return note.entries.reduce((total, entry) => total + entry.minutes, 0);
}

export function computeEntryTimes(
  entries: readonly Pick<NoteEntry, 'minutes'>[],
): EntryTime[] {
  const times: EntryTime[] = [];
  let startMinute = 0;
  for (const {minutes} of entries) {
    times.push({startMinute, endMinute: startMinute + minutes});
    startMinute += minutes;
  }
  return times;
}
