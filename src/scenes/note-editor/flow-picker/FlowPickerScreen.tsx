import type {ReactElement} from 'react';
import {Button} from 'src/components/Button';
import {Header} from 'src/components/Header';
import {IconButton} from 'src/components/IconButton';
import {Screen} from 'src/components/Screen';
import {Text} from 'src/components/Text';
import {TextField} from 'src/components/TextField';
import type {Flow} from 'src/domain/flow/types';
import type {Note} from 'src/domain/library/types';
import {MAX_ENTRY_COUNT} from 'src/domain/limits';
import {useTranslation} from 'src/i18n';
import {FlowOptions} from './FlowOptions';
import {styles} from './styles';
import {useFlowPickerViewModel} from './useFlowPickerViewModel';

export interface FlowPickerProps {
  readonly note: Note;
  readonly onAdd: (flows: readonly Flow[]) => void;
  readonly onCreateFlow: () => void;
  readonly onClose: () => void;
}

export function FlowPickerScreen({
  note,
  onAdd,
  onCreateFlow,
  onClose,
}: FlowPickerProps): ReactElement {
  const t = useTranslation();
  const viewModel = useFlowPickerViewModel(note);
  const {list, searchText, selectedFlows, setSearchText} = viewModel;

  function addSelectedFlows(): void {
    onAdd(selectedFlows);
    // A second tap while the modal animates out must not add the flows again.
    viewModel.clearSelection();
    onClose();
  }

  return (
    <Screen>
      <Header
        title={t('notes.addFlow')}
        leading={
          <IconButton
            icon="close"
            label={t('common.cancel')}
            onPress={onClose}
          />
        }
      />
      <TextField
        label={t('notes.picker.search')}
        isLabelHidden
        icon="magnify"
        placeholder={t('notes.picker.search')}
        value={searchText}
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="search"
        onChangeText={setSearchText}
        trailing={
          searchText !== '' && (
            <IconButton
              icon="close-circle"
              label={t('notes.picker.clearSearch')}
              onPress={() => setSearchText('')}
            />
          )
        }
      />
      <FlowOptions
        note={note}
        viewModel={viewModel}
        onCreateFlow={onCreateFlow}
      />
      {viewModel.isAtLimit && (
        <Text role="alert" variant="caption" color="warning" isCentered>
          {t('notes.entryLimit', {max: MAX_ENTRY_COUNT})}
        </Text>
      )}
      {selectedFlows.length > 0 && (
        <Button
          icon="plus"
          label={t('notes.picker.add', {count: selectedFlows.length})}
          onPress={addSelectedFlows}
          style={styles.addButton}
        />
      )}
      {selectedFlows.length === 0 && list.items.length > 0 && (
        <Text variant="bodySmall" color="textSecondary" isCentered>
          {t('notes.picker.hint')}
        </Text>
      )}
    </Screen>
  );
}
