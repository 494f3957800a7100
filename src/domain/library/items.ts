import {createId} from 'src/domain/createId';
import type {Flow} from 'src/domain/flow/types';
import {MAX_TITLE_LENGTH} from 'src/domain/limits';
import {countCharacters, truncateCharacters} from 'src/domain/text';
import type {Note} from './types';

export type FlowOrNote = Flow | Note;

export function isNote(item: FlowOrNote): item is Note {
  return 'entries' in item;
}

export function createEmptyNote(title: string, folderId: string | null): Note {
  return {
    id: createId(),
    title,
    description: '',
    folderId,
    tags: [],
    pinned: false,
    received: false,
    updatedAt: Date.now(),
    entries: [],
  };
}

/**
 * Returns an unpinned copy that is the user's own, even if `item` was received. The title is
 * truncated so that the result of `formatTitle` fits MAX_TITLE_LENGTH.
 */
export function duplicateItem(
  item: FlowOrNote,
  formatTitle: (title: string) => string,
): FlowOrNote {
  const maxLength = MAX_TITLE_LENGTH - countCharacters(formatTitle(''));
  const timestamp = Date.now();
  const copy = {
    ...item,
    id: createId(),
    title: formatTitle(truncateCharacters(item.title, maxLength).trimEnd()),
    pinned: false,
    received: false,
    updatedAt: timestamp,
  };
  return isNote(copy) ? copy : {...copy, createdAt: timestamp};
}
