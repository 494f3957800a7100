import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'src/components/Button';
import {Chip} from 'src/components/Chip';
import {IconButton} from 'src/components/IconButton';
import type {ResolvedEntry} from 'src/features/notes/resolveEntries';
import {useTranslation} from 'src/i18n';
import type {NoteEditorViewModel} from 'src/scenes/note-editor/useNoteEditorViewModel';
import {styles} from './styles';

interface Props {
  readonly entry: ResolvedEntry;
  readonly viewModel: NoteEditorViewModel;
  /** While false, the buttons that would discard the invalid text are disabled. */
  readonly isValid: boolean;
  readonly onDone: () => void;
}

export function EntryActions({
  entry,
  viewModel,
  isValid,
  onDone,
}: Props): ReactElement {
  const t = useTranslation();
  const {id, index, flow} = entry;
  return (
    <View style={styles.actions}>
      {flow && (
        <Chip
          variant="control"
          icon="strategy"
          iconColor="gold"
          label={t('notes.entry.openFlow')}
          isDisabled={!isValid}
          onPress={() => viewModel.openFlow(flow.id)}
          style={styles.link}
        />
      )}
      <Chip
        variant="control"
        icon="play"
        iconColor="gold"
        label={t('notes.entry.play')}
        isDisabled={!isValid}
        onPress={() => viewModel.openPresenter(index)}
        style={styles.link}
      />
      <View style={[styles.row, styles.editButtons]}>
        <IconButton
          variant="control"
          icon="trash-can-outline"
          label={t('notes.entry.remove')}
          onPress={() => viewModel.removeEntry(entry)}
        />
        <IconButton
          variant="control"
          icon="arrow-up"
          label={t('notes.entry.moveEarlier')}
          isDisabled={index === 0}
          onPress={() => viewModel.moveEntry(id, index - 1)}
        />
        <IconButton
          variant="control"
          icon="arrow-down"
          label={t('notes.entry.moveLater')}
          isDisabled={index === viewModel.entries.length - 1}
          onPress={() => viewModel.moveEntry(id, index + 1)}
        />
        <Button
          label={t('common.done')}
          onPress={onDone}
          style={styles.doneButton}
        />
      </View>
    </View>
  );
}
