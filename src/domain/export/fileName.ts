import {truncateCharacters} from 'src/domain/text';

/** Reserved in a file system or a file:// URL, unprintable, or able to disguise the extension. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%\p{Cc}\p{Cs}\p{Bidi_Control}]/gu;
/** A leading dot hides a file. */
const OUTER_DOTS_AND_SPACES = /^[.\s]+|[.\s]+$/g;
/** A file name has at most 255 bytes, and a code point takes up to 4. The rest is for the suffix. */
const MAX_STEM_LENGTH = 50;
const FALLBACK_STEM = 'Paralela';

/** Returns a safe file name made from `title`. `suffix` includes the extension and is appended unchanged. */
export function createFileName(title: string, suffix: string): string {
  const safeTitle = title
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ');
  const stem = truncateCharacters(safeTitle, MAX_STEM_LENGTH).replace(
    OUTER_DOTS_AND_SPACES,
    '',
  );
  return (stem || FALLBACK_STEM) + suffix;
}

/** Pads the page number so that the pages sort by name. A single page has no number. */
export function formatPageSuffix(pageIndex: number, pageCount: number): string {
  return pageCount === 1
    ? ''
    : ` ${String(pageIndex + 1).padStart(String(pageCount).length, '0')}`;
}
