import {createId} from 'src/domain/createId';
import {clampNumber} from 'src/domain/geometry/point';
import type {Note, NoteEntry} from 'src/domain/library/types';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_ENTRY_COUNT,
  MAX_ENTRY_MINUTES,
  MAX_TITLE_LENGTH,
} from 'src/domain/limits';
import {truncateCharacters} from 'src/domain/text';

// Each function maps a note that satisfies noteSchema to another that does.

const DEFAULT_ENTRY_MINUTES = 10;

export type NoteDetails = Pick<Note, 'title' | 'description'>;
export type EntryDetails = Pick<NoteEntry, 'title' | 'minutes' | 'description'>;

function limitText(text: string, maxLength: number): string {
  return truncateCharacters(text.trim(), maxLength).trim();
}

function limitEntryDetails({
  title,
  minutes,
  description,
}: EntryDetails): EntryDetails {
  return {
    title: limitText(title, MAX_TITLE_LENGTH),
    minutes: clampNumber(Math.round(minutes), 0, MAX_ENTRY_MINUTES),
    description: limitText(description, MAX_DESCRIPTION_LENGTH),
  };
}

export function createEntry({
  flowId = null,
  title = '',
  minutes = DEFAULT_ENTRY_MINUTES,
}: Partial<Pick<NoteEntry, 'flowId' | 'title' | 'minutes'>> = {}): NoteEntry {
  return {
    id: createId(),
    flowId,
    ...limitEntryDetails({title, minutes, description: ''}),
  };
}

/** A blank `title` leaves the title unchanged. */
export function updateNoteDetails(
  note: Note,
  {title, description}: NoteDetails,
): Note {
  return {
    ...note,
    title: limitText(title, MAX_TITLE_LENGTH) || note.title,
    description: limitText(description, MAX_DESCRIPTION_LENGTH),
  };
}

export function getRemainingEntryCount(note: Note): number {
  return MAX_ENTRY_COUNT - note.entries.length;
}

/** Inserts as many of `entries` as MAX_ENTRY_COUNT allows. `index` defaults to the end. */
export function insertEntries(
  note: Note,
  entries: readonly NoteEntry[],
  index: number = note.entries.length,
): Note {
  return {
    ...note,
    entries: [
      ...note.entries.slice(0, index),
      ...entries.slice(0, getRemainingEntryCount(note)),
      ...note.entries.slice(index),
    ],
  };
}

export function updateEntry(
  note: Note,
  entryId: string,
  details: EntryDetails,
): Note {
  return {
    ...note,
    entries: note.entries.map(entry =>
      entry.id === entryId ? {...entry, ...limitEntryDetails(details)} : entry,
    ),
  };
}

export function removeEntry(note: Note, entryId: string): Note {
  return {...note, entries: note.entries.filter(({id}) => id !== entryId)};
}

/** `toIndex` is the entry's index after the move. */
export function moveEntry(note: Note, entryId: string, toIndex: number): Note {
  return insertEntries(
    removeEntry(note, entryId),
    note.entries.filter(({id}) => id === entryId),
    Math.max(0, toIndex),
  );
}
