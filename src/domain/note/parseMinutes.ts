import {MAX_ENTRY_MINUTES} from 'src/domain/limits';
import {parseInteger} from 'src/domain/parseInteger';

/** Reads blank text as 0. Returns null unless `text` is an integer from 0 to MAX_ENTRY_MINUTES. */
export function parseMinutes(text: string): number | null {
  const minutes = text.trim() === '' ? 0 : parseInteger(text);
  return minutes !== null && minutes <= MAX_ENTRY_MINUTES ? minutes : null;
}
