import {MAX_TITLE_LENGTH} from 'src/domain/limits';
import {truncateCharacters} from 'src/domain/text';
import type {Translate} from 'src/i18n/types';
import type {UnreadableItem} from 'src/repositories';

const MAX_LISTED_TITLE_COUNT = 3;

/** Returns the first titles of `items`, one on each line, then the count of the rest. */
export function formatItemTitles(
  t: Translate,
  items: readonly UnreadableItem[],
): string {
  const lines = items
    .slice(0, MAX_LISTED_TITLE_COUNT)
    .map(({title}) => `• ${truncateCharacters(title, MAX_TITLE_LENGTH)}`);
  if (items.length > lines.length) {
    lines.push(t('backup.moreItems', {count: items.length - lines.length}));
  }
  return lines.join('\n');
}
