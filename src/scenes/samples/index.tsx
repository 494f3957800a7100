import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Header} from 'src/components/Header';
import {IconButton} from 'src/components/IconButton';
import {Screen} from 'src/components/Screen';
import {SegmentedControl} from 'src/components/SegmentedControl';
import type {FlowKind} from 'src/domain/flow/types';
import {UpgradeSheet} from 'src/features/purchases/UpgradeSheet';
import {useTranslation} from 'src/i18n';
import type {SceneProps} from 'src/navigation/routes';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {SampleList} from './list';
import {SamplePreview} from './preview';
import {styles} from './styles';
import {useSamplesViewModel} from './useSamplesViewModel';

const TAB_KINDS: readonly FlowKind[] = ['practice', 'tactics'];

export function SamplesScene({route}: SceneProps<'Samples'>): ReactElement {
  const t = useTranslation();
  const {isTablet, columnCount} = useWindowLayout();
  const viewModel = useSamplesViewModel(route.params);
  const {kind, selectedSample, isListCovered} = viewModel;
  return (
    <Screen>
      <Header title={viewModel.title} onBack={viewModel.goBack}>
        {isListCovered && (
          <IconButton
            icon="skip-next"
            label={t(`samples.next.${kind}`)}
            onPress={viewModel.selectNextSample}
          />
        )}
      </Header>
      <View style={styles.panes}>
        {/* A covered list stays mounted, so that it keeps its scroll position. */}
        <View
          aria-hidden={isListCovered}
          style={[
            isTablet ? styles.sideListPane : styles.listPane,
            isListCovered && styles.covered,
          ]}>
          <SegmentedControl
            label={t('samples.title')}
            values={TAB_KINDS}
            selectedValue={kind}
            getLabel={tabKind => t(`samples.tabs.${tabKind}`)}
            onChange={viewModel.selectKind}
          />
          <SampleList
            key={kind}
            samples={viewModel.samples}
            selectedSample={selectedSample}
            columnCount={isTablet ? 1 : columnCount}
            onSelect={viewModel.selectSample}
          />
        </View>
        {selectedSample && (
          <View style={isListCovered ? styles.cover : styles.previewPane}>
            <SamplePreview
              key={selectedSample.id}
              sample={selectedSample}
              onUse={() => viewModel.openBoard(selectedSample.id)}
            />
          </View>
        )}
      </View>
      <UpgradeSheet {...viewModel.upgradeSheet} />
    </Screen>
  );
}
