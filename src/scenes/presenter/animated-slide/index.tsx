import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import type {Flow} from 'src/domain/flow/types';
import {FlowPlayer} from 'src/features/playback/FlowPlayer';
import {SpeedButton} from 'src/features/playback/PlaybackBar';
import {Scrubber} from 'src/features/playback/Scrubber';
import {useTranslation} from 'src/i18n';
import {SlideFrame} from 'src/scenes/presenter/slide-frame';
import type {SlideProps} from 'src/scenes/presenter/types';
import {styles} from './styles';
import {useSlidePlayer} from './useSlidePlayer';

interface Props extends SlideProps {
  readonly flow: Flow;
}

export function AnimatedSlide({flow, entry, viewModel}: Props): ReactElement {
  const t = useTranslation();
  const player = useSlidePlayer(flow, {
    speed: viewModel.speed,
    isLooping: viewModel.isLooping,
    onFinish: () => viewModel.showEntry(entry.index + 1),
  });
  const {playback} = player;
  const {invalidAction} = player.simulation.timeline;
  return (
    <SlideFrame
      entry={entry}
      viewModel={viewModel}
      playback={playback}
      timeline={
        <Scrubber
          playback={playback}
          isDisabled={playback.schedule.durationMs === 0}
        />
      }
      speedButton={
        <SpeedButton playback={{...playback, setSpeed: viewModel.setSpeed}} />
      }>
      <FlowPlayer player={player} />
      {invalidAction && (
        <View style={styles.warning}>
          <Icon name="alert-outline" size={18} color="warning" />
          <Text variant="labelSmall" style={styles.warningText}>
            {t('notes.presenter.invalidAction', {
              position: invalidAction.actionIndex + 1,
            })}
          </Text>
        </View>
      )}
    </SlideFrame>
  );
}
