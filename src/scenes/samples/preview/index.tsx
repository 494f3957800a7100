import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {Button} from 'src/components/Button';
import {Card} from 'src/components/Card';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {FlowPlayer, useFlowPlayer} from 'src/features/playback/FlowPlayer';
import {PlaybackBar} from 'src/features/playback/PlaybackBar';
import type {Sample} from 'src/features/samples/createSample';
import {useTranslation} from 'src/i18n';
import {SampleFacts} from 'src/scenes/samples/facts';
import {breakpoints} from 'src/theme';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {styles} from './styles';

interface Props {
  readonly sample: Sample;
  readonly onUse: () => void;
}

export function SamplePreview({
  sample: {flow, aim, coachingPoint},
  onUse,
}: Props): ReactElement {
  const t = useTranslation();
  const {height, isLandscape, isTablet} = useWindowLayout();
  const hasSidePanel = isLandscape && !isTablet;
  // A short phone shows the coaching point on the court only.
  const hasCoachingPointRow = isLandscape || height >= breakpoints.medium;
  const isMotionReduced = useReducedMotion();
  const player = useFlowPlayer(flow, {
    initialCue: isMotionReduced ? 'start' : 'playFromStart',
    isInitiallyLooping: !isMotionReduced,
  });
  return (
    <View
      testID="sample-preview"
      style={[styles.preview, hasSidePanel && styles.row]}>
      <FlowPlayer player={player} />
      <View style={hasSidePanel ? styles.sidePanel : styles.bottomPanel}>
        <PlaybackBar playback={player.playback} />
        <Card style={styles.card}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.details}>
            <Text variant="heading" role="heading">
              {flow.title}
            </Text>
            <SampleFacts flow={flow} />
            <Text variant="bodySmall" color="textSecondary">
              {aim}
            </Text>
            {hasCoachingPointRow && (
              <View style={styles.coachingPoint}>
                <Icon name="whistle" size={20} />
                <Text
                  variant="label"
                  aria-label={t('samples.coachingPoint', {text: coachingPoint})}
                  style={styles.coachingPointText}>
                  {coachingPoint}
                </Text>
              </View>
            )}
          </ScrollView>
        </Card>
        <Button
          icon="plus"
          label={t(`samples.use.${flow.kind}`)}
          onPress={onUse}
        />
      </View>
    </View>
  );
}
