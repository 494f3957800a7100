import {useEffect, useState, type ReactElement} from 'react';
import {Button} from 'src/components/Button';
import {TextField} from 'src/components/TextField';
import {
  validateLength,
  validateRequiredText,
} from 'src/components/TextField/validateText';
import type {Note} from 'src/domain/library/types';
import {MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH} from 'src/domain/limits';
import type {NoteDetails} from 'src/domain/note/editNote';
import {useTranslation} from 'src/i18n';
import type {AutosaveFormProps} from './AutosaveSheet';
import {styles} from './styles';

interface Props extends AutosaveFormProps {
  readonly note: Note;
  readonly onChange: (details: NoteDetails) => void;
}

export function DetailsForm({
  note,
  onChange,
  onValidityChange,
  onDone,
}: Props): ReactElement {
  const t = useTranslation();
  const [initialDetails] = useState<NoteDetails>({
    title: note.title,
    description: note.description,
  });
  const [details, setDetails] = useState(initialDetails);
  const titleError = validateRequiredText(t, details.title, MAX_TITLE_LENGTH);
  const descriptionError = validateLength(
    t,
    details.description,
    MAX_DESCRIPTION_LENGTH,
  );
  const isValid = titleError === null && descriptionError === null;

  useEffect(() => onValidityChange(isValid), [isValid, onValidityChange]);

  function changeDetails(changes: Partial<NoteDetails>): void {
    const {title, description} = {...details, ...changes};
    setDetails({title, description});
    // Deleting a title character by character must not leave its first character stored.
    onChange({title: title.trim() || initialDetails.title, description});
  }

  return (
    <>
      <TextField
        label={t('common.title')}
        value={details.title}
        error={titleError}
        autoFocus={note.entries.length === 0}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={title => changeDetails({title})}
      />
      <TextField
        label={t('notes.description')}
        placeholder={t('notes.details.descriptionHint')}
        value={details.description}
        error={descriptionError}
        multiline
        numberOfLines={4}
        onChangeText={description => changeDetails({description})}
      />
      <Button
        label={t('common.done')}
        onPress={onDone}
        style={styles.doneButton}
      />
    </>
  );
}
