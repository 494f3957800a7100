import type {Locale} from 'date-fns';
import {enGB} from 'date-fns/locale/en-GB';
import {en} from './en';
import type {Translations} from './types';

interface LanguageDefinition {
  /** The language's name in that language. */
  readonly name: string;
  readonly translations: Translations;
  readonly dateLocale: Locale;
}

export const LANGUAGES = {
  en: {name: 'English', translations: en, dateLocale: enGB},
} satisfies Record<string, LanguageDefinition>;

export type LanguageCode = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

/** Returns the first supported language among the BCP 47 `languageTags`, else English. */
export function resolveLanguage(languageTags: readonly string[]): LanguageCode {
  const supportedCodes = languageTags.flatMap(tag =>
    LANGUAGE_CODES.filter(code => code === tag.split('-')[0]),
  );
  return supportedCodes[0] ?? 'en';
}
