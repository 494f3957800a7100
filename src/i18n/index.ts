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

/** Replaces in one pass. i18n-js replaces one by one, which also rewrites placeholders inside a user's text. */
function fillPlaceholders(
  message: string,
  values: Record<string, unknown>,
): string {
  return message.replace(/%\{(\w+)\}/g, (_, name: string) =>
    String(values[name]),
  );
}

export function createLocalization(languageCode: LanguageCode): Localization {
  const {translations, dateLocale} = LANGUAGES[languageCode];
  const i18n = new I18n({[languageCode]: translations}, {locale: languageCode});
  i18n.interpolate = (_, message, values) => fillPlaceholders(message, values);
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
