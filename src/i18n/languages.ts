import type {Locale} from 'date-fns';
import {enGB} from 'date-fns/locale/en-GB';
import {es as spanishDates} from 'date-fns/locale/es';
import {ja as japaneseDates} from 'date-fns/locale/ja';
import {ptBR} from 'date-fns/locale/pt-BR';
import {en} from './en';
import {es} from './es';
import {ja} from './ja';
import {pt} from './pt';
import type {Translations} from './types';

interface LanguageDefinition {
  /** The language's name in that language. */
  readonly name: string;
  readonly translations: Translations;
  readonly dateLocale: Locale;
}

export const LANGUAGES = {
  en: {name: 'English', translations: en, dateLocale: enGB},
  ja: {name: '日本語', translations: ja, dateLocale: japaneseDates},
  es: {name: 'Español', translations: es, dateLocale: spanishDates},
  pt: {name: 'Português (Brasil)', translations: pt, dateLocale: ptBR},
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
