import type {Locale} from 'date-fns';
import {I18n} from 'i18n-js';
import {createContext, useContext} from 'react';
import {LANGUAGES, type LanguageCode} from './languages';
import type {Translate} from './types';

export interface Localization {
  readonly languageCode: LanguageCode;
  readonly translate: Translate;
  readonly dateLocale: Locale;
}

export function createLocalization(languageCode: LanguageCode): Localization {
  const {translations, dateLocale} = LANGUAGES[languageCode];
  const i18n = new I18n({[languageCode]: translations}, {locale: languageCode});
  return {
    languageCode,
    dateLocale,
    translate: (key, values) => i18n.t(key, values),
  };
}

export const LocalizationContext = createContext<Localization>(
  createLocalization('en'),
);

export function useLocalization(): Localization {
  return useContext(LocalizationContext);
}

export function useTranslation(): Translate {
  return useLocalization().translate;
}
