import {countCharacters} from 'src/domain/text';
import type {Translate} from 'src/i18n/types';

/** Returns the error to show beside a field whose trimmed text has too many characters, or null. */
export function validateLength(
  t: Translate,
  text: string,
  maxLength: number,
): string | null {
  return countCharacters(text.trim()) > maxLength
    ? t('common.tooLong', {max: maxLength})
    : null;
}

/** Like validateLength, for a field that must not be blank. */
export function validateRequiredText(
  t: Translate,
  text: string,
  maxLength: number,
): string | null {
  return text.trim() === ''
    ? t('common.required')
    : validateLength(t, text, maxLength);
}
