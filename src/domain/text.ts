const LATIN_COMBINING_MARKS = /[\u0300-\u036f]/g;

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateCharacters(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Folds case, Latin accents and full-width forms. Kana keep their voicing marks. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(LATIN_COMBINING_MARKS, '')
    .normalize('NFC')
    .toLowerCase();
}
