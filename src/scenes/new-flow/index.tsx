import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {Button} from 'src/components/Button';
import {Card} from 'src/components/Card';
import {Header} from 'src/components/Header';
import {Icon, type IconName} from 'src/components/Icon';
import {ListRow} from 'src/components/ListRow';
import {Screen} from 'src/components/Screen';
import {SectionTitle} from 'src/components/SectionTitle';
import {Text} from 'src/components/Text';
import {ThumbnailGrid} from 'src/components/ThumbnailGrid';
import {FLOW_KINDS, type FlowKind} from 'src/domain/flow/types';
import {UpgradeSheet} from 'src/features/purchases/UpgradeSheet';
import {useTranslation} from 'src/i18n';
import type {SceneProps} from 'src/navigation/routes';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {styles} from './styles';
import {TacticsForm} from './TacticsForm';
import {useNewFlowViewModel} from './useNewFlowViewModel';

const KIND_ICONS: Record<FlowKind, IconName> = {
  tactics: 'strategy',
  practice: 'traffic-cone',
};

export function NewFlowScene({route}: SceneProps<'NewFlow'>): ReactElement {
  const t = useTranslation();
  const {isLandscape, isTablet} = useWindowLayout();
  const viewModel = useNewFlowViewModel(route.params?.folderId ?? null);
  return (
    <Screen isNarrow>
      <Header title={t('newFlow.title')} onBack={viewModel.goBack} />
      <ScrollView contentContainerStyle={styles.form}>
        <View role="radiogroup" style={styles.kinds}>
          {FLOW_KINDS.map(kind => {
            const isSelected = kind === viewModel.kind;
            return (
              <Card
                key={kind}
                role="radio"
                aria-checked={isSelected}
                isSelected={isSelected}
                onPress={() => viewModel.setKind(kind)}
                style={[
                  styles.kindCard,
                  isLandscape && !isTablet && styles.inlineKindCard,
                ]}>
                <Icon
                  name={KIND_ICONS[kind]}
                  size={28}
                  color={isSelected ? 'gold' : 'textSecondary'}
                />
                <Text variant="subheading">{t(`flow.kinds.${kind}`)}</Text>
                <Text variant="caption" color="textSecondary">
                  {t(`newFlow.kindHints.${kind}`)}
                </Text>
              </Card>
            );
          })}
        </View>
        {viewModel.kind === 'tactics' ? (
          <TacticsForm {...viewModel.tactics} />
        ) : (
          <>
            <SectionTitle title={t('newFlow.area')} />
            <ThumbnailGrid options={viewModel.drillAreas} minColumnCount={2} />
          </>
        )}
        <View style={styles.samples}>
          <ListRow
            variant="card"
            icon="book-open-variant"
            hasChevron
            title={t(`newFlow.samples.${viewModel.kind}.title`)}
            subtitle={t(`newFlow.samples.${viewModel.kind}.subtitle`)}
            onPress={viewModel.openSamples}
          />
        </View>
      </ScrollView>
      <Button label={t('newFlow.open')} onPress={viewModel.openBoard} />
      <UpgradeSheet {...viewModel.upgradeSheet} />
    </Screen>
  );
}
