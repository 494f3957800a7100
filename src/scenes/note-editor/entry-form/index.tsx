import {useEffect, type ReactElement} from 'react';
import {ColumnGrid} from 'src/components/ColumnGrid';
import {TextField} from 'src/components/TextField';
import type {ResolvedEntry} from 'src/features/notes/resolveEntries';
import {useTranslation} from 'src/i18n';
import type {AutosaveFormProps} from 'src/scenes/note-editor/AutosaveSheet';
import type {NoteEditorViewModel} from 'src/scenes/note-editor/useNoteEditorViewModel';
import {EntryActions} from './EntryActions';
import {EntryPager} from './EntryPager';
import {MinutesField} from './MinutesField';
import {useEntryFields} from './useEntryFields';

interface Props extends AutosaveFormProps {
  readonly entry: ResolvedEntry;
  readonly viewModel: NoteEditorViewModel;
}

export function EntryForm({
  entry,
  viewModel,
  onValidityChange,
  onDone,
}: Props): ReactElement {
  const t = useTranslation();
  const {texts, errors, isValid, changeTexts} = useEntryFields(entry, details =>
    viewModel.updateEntry(entry.id, details),
  );

  useEffect(() => onValidityChange(isValid), [isValid, onValidityChange]);

  return (
    <>
      <EntryPager
        entry={entry}
        entries={viewModel.entries}
        isDisabled={!isValid}
        onOpen={entryId => viewModel.openOverlay({type: 'entry', entryId})}
      />
      <ColumnGrid>
        <TextField
          label={t('common.title')}
          placeholder={entry.defaultTitle}
          value={texts.title}
          error={errors.title}
          autoFocus={entry.flowId === null && entry.title === ''}
          returnKeyType="done"
          onChangeText={title => changeTexts({title})}
        />
        <MinutesField
          text={texts.minutes}
          error={errors.minutes}
          onChange={minutes => changeTexts({minutes})}
        />
      </ColumnGrid>
      <TextField
        label={t('notes.description')}
        placeholder={t('notes.entry.descriptionHint')}
        value={texts.description}
        error={errors.description}
        multiline
        numberOfLines={3}
        onChangeText={description => changeTexts({description})}
      />
      <EntryActions
        entry={entry}
        viewModel={viewModel}
        isValid={isValid}
        onDone={onDone}
      />
    </>
  );
}
