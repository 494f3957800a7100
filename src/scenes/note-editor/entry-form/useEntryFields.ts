import {useState} from 'react';
import {validateLength} from 'src/components/TextField/validateText';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_ENTRY_MINUTES,
  MAX_TITLE_LENGTH,
} from 'src/domain/limits';
import type {EntryDetails} from 'src/domain/note/editNote';
import {parseMinutes} from 'src/domain/note/parseMinutes';
import {useTranslation} from 'src/i18n';

type EntryTexts = Readonly<Record<keyof EntryDetails, string>>;

interface EntryFields {
  readonly texts: EntryTexts;
  readonly errors: Readonly<Record<keyof EntryDetails, string | null>>;
  readonly isValid: boolean;
  changeTexts(changes: Partial<EntryTexts>): void;
}

/** Holds the text of an entry's fields as typed, and reports the values to store after each change. */
export function useEntryFields(
  entry: EntryDetails,
  onChange: (details: EntryDetails) => void,
): EntryFields {
  const t = useTranslation();
  const [initialMinutes] = useState(entry.minutes);
  const [texts, setTexts] = useState<EntryTexts>({
    title: entry.title,
    minutes: String(entry.minutes),
    description: entry.description,
  });
  const errors = {
    title: validateLength(t, texts.title, MAX_TITLE_LENGTH),
    minutes:
      parseMinutes(texts.minutes) === null
        ? t('notes.entry.invalidMinutes', {max: MAX_ENTRY_MINUTES})
        : null,
    description: validateLength(t, texts.description, MAX_DESCRIPTION_LENGTH),
  };

  function changeTexts(changes: Partial<EntryTexts>): void {
    const nextTexts = {...texts, ...changes};
    setTexts(nextTexts);
    // Typing "200" passes through the valid "20", which must not stay stored.
    onChange({
      ...nextTexts,
      minutes: parseMinutes(nextTexts.minutes) ?? initialMinutes,
    });
  }

  return {
    texts,
    errors,
    isValid: Object.values(errors).every(error => error === null),
    changeTexts,
  };
}
