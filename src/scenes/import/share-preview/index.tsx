import type {ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import {Header} from 'src/components/Header';
import {Screen} from 'src/components/Screen';
import type {ShareFile} from 'src/domain/schema/fileSchema';
import {useTranslation} from 'src/i18n';
import {SubmitButton} from 'src/scenes/import/SubmitButton';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {EntryCard} from './EntryCard';
import {FileSummary} from './FileSummary';
import {LoopingPlayer} from './LoopingPlayer';
import {styles} from './styles';
import {useSharePreviewViewModel} from './useSharePreviewViewModel';

interface Props {
  readonly file: ShareFile;
  readonly onBack: () => void;
}

/** Below the court, the list scrolls once it takes this share of the window's height. */
const MAX_LIST_HEIGHT_SHARE = 0.38;

/** Shows a flow or note file before it is imported. */
export function SharePreview({file, onBack}: Props): ReactElement {
  const t = useTranslation();
  const {height, isLandscape} = useWindowLayout();
  const viewModel = useSharePreviewViewModel(file);
  const {flow} = viewModel;
  const isPanelBeside = flow !== null && isLandscape;
  const isPanelBelow = flow !== null && !isLandscape;
  const header = <Header title={t('importing.title')} onBack={onBack} />;
  return (
    <Screen isNarrow={flow === null} style={isPanelBeside && styles.row}>
      {!isPanelBeside && header}
      {flow && <LoopingPlayer key={viewModel.selectedEntryIndex} flow={flow} />}
      <View
        style={[
          styles.panel,
          flow === null && styles.fill,
          isPanelBeside && styles.sidePanel,
        ]}>
        {isPanelBeside && header}
        <FlatList
          data={viewModel.entries}
          ListHeaderComponent={
            <FileSummary
              item={viewModel.item}
              hasCapHint={viewModel.hasCapHint}
            />
          }
          renderItem={({item, index}) => (
            <EntryCard
              entry={item}
              isSelected={index === viewModel.selectedEntryIndex}
              onSelect={() => viewModel.selectEntry(index)}
            />
          )}
          style={isPanelBelow && {maxHeight: height * MAX_LIST_HEIGHT_SHARE}}
          contentContainerStyle={styles.list}
        />
        <SubmitButton
          submission={viewModel.submission}
          icon="tray-arrow-down"
          label={t('importing.import')}
          failureMessage={t('importing.writeFailed')}
        />
      </View>
    </Screen>
  );
}
