import type {EntryTime} from 'src/domain/note/timing';
import type {Translate} from 'src/i18n/types';

/** Returns a running time such as "10–25 min". */
export function formatEntryTime(
  t: Translate,
  {startMinute, endMinute}: EntryTime,
): string {
  return t('notes.timeRange', {start: startMinute, end: endMinute});
}

/** Returns a position such as "2 of 3". `index` is zero-based. */
export function formatEntryPosition(
  t: Translate,
  index: number,
  entryCount: number,
): string {
  return t('notes.position', {position: index + 1, total: entryCount});
}
