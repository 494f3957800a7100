import type {ReactElement} from 'react';
import {FlatList, Keyboard, View} from 'react-native';
import {Button} from 'src/components/Button';
import {EmptyState} from 'src/components/EmptyState';
import {ErrorState} from 'src/components/ErrorState';
import {LoadingState} from 'src/components/LoadingState';
import type {Note} from 'src/domain/library/types';
import {useTranslation} from 'src/i18n';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {FlowOption} from './FlowOption';
import {styles} from './styles';
import type {FlowPickerViewModel} from './useFlowPickerViewModel';

interface Props {
  readonly note: Note;
  readonly viewModel: FlowPickerViewModel;
  readonly onCreateFlow: () => void;
}

export function FlowOptions({
  note,
  viewModel,
  onCreateFlow,
}: Props): ReactElement {
  const t = useTranslation();
  const {columnCount} = useWindowLayout();
  const {list, selectedFlows, isAtLimit} = viewModel;
  const {searchText} = list.loadedQuery;

  if (list.status === 'loading') {
    return <LoadingState />;
  }
  if (list.status === 'error') {
    return <ErrorState onRetry={list.retry} />;
  }
  if (list.items.length === 0) {
    return searchText.trim() === '' ? (
      <EmptyState
        icon="strategy"
        title={t('notes.picker.empty.title')}
        message={t('notes.picker.empty.message')}>
        <Button
          icon="plus"
          label={t('notes.picker.newFlow')}
          onPress={onCreateFlow}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="magnify"
        title={t('notes.picker.noResults.title')}
        message={t('notes.picker.noResults.message')}
      />
    );
  }
  return (
    <FlatList
      // Remounting applies a new column count, and starts new results at the top.
      key={`${columnCount}:${searchText}`}
      testID="flow-options"
      data={list.items}
      numColumns={columnCount}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={list.loadMore}
      style={styles.list}
      renderItem={({item: flow}) => (
        <View style={[styles.cell, {width: `${100 / columnCount}%`}]}>
          <FlowOption
            flow={flow}
            selectionIndex={selectedFlows.findIndex(({id}) => id === flow.id)}
            isInNote={note.entries.some(({flowId}) => flowId === flow.id)}
            isAtLimit={isAtLimit}
            onToggle={() => {
              // The keyboard covers the button that adds the selection.
              Keyboard.dismiss();
              viewModel.toggleFlow(flow);
            }}
          />
        </View>
      )}
    />
  );
}
