import {MAX_TAG_COUNT, MAX_TAG_LENGTH} from 'src/domain/limits';
import {countCharacters, normalizeSearchText} from 'src/domain/text';
import {isSameName} from './names';

const TAG_SEPARATOR = /[,，、\n]/;
/** A hash before a digit is a shirt number, as in "pivot #9". */
const HASHTAG_PREFIX = /(?:^|\s)[#＃](?!\d)/;

export type TagsError = 'tooLong' | 'tooMany';

function parseTags(text: string): string[] {
  return text
    .split(TAG_SEPARATOR)
    .flatMap(part => part.split(HASHTAG_PREFIX))
    .map(tag => tag.normalize('NFC').replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/**
 * Appends the comma-separated tags or hashtags in `text` to `tags`. A tag that is in `knownTags`
 * keeps its spelling there, so that one filter chip matches every use.
 */
export function addTypedTags(
  tags: readonly string[],
  text: string,
  knownTags: readonly string[],
): string[] {
  const result = [...tags];
  for (const typedTag of parseTags(text)) {
    const isMatch = (tag: string): boolean => isSameName(tag, typedTag);
    if (!result.some(isMatch)) {
      result.push(knownTags.find(isMatch) ?? typedTag);
    }
  }
  return result;
}

export function validateTags(tags: readonly string[]): TagsError | null {
  if (tags.some(tag => countCharacters(tag) > MAX_TAG_LENGTH)) {
    return 'tooLong';
  }
  return tags.length > MAX_TAG_COUNT ? 'tooMany' : null;
}

/** Returns the `knownTags` that are not in `tags` and that contain `text`. */
export function suggestTags(
  tags: readonly string[],
  text: string,
  knownTags: readonly string[],
): string[] {
  const term = normalizeSearchText(text.trim());
  return knownTags.filter(
    tag => !tags.includes(tag) && normalizeSearchText(tag).includes(term),
  );
}
