import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {IconButton} from 'src/components/IconButton';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import {Scrubber} from 'src/features/playback/Scrubber';
import type {Playback} from 'src/features/playback/types';
import {useLocalization, useTranslation} from 'src/i18n';
import {formatDecimal} from 'src/i18n/formatters';
import {styles} from './styles';

interface Props {
  readonly playback: Playback;
  /** Buttons on either side of the play button. */
  readonly beforePlay?: ReactNode;
  readonly afterPlay?: ReactNode;
  /** Replaces the loop button. */
  readonly trailing?: ReactNode;
}

export function PlaybackBar({
  playback,
  beforePlay,
  afterPlay,
  trailing,
}: Props): ReactElement {
  const t = useTranslation();
  const {isLooping} = playback;
  return (
    <View style={styles.bar}>
      {beforePlay}
      <PlayButton playback={playback} />
      {afterPlay}
      <Scrubber
        playback={playback}
        isDisabled={playback.schedule.durationMs === 0}
      />
      <SpeedButton playback={playback} />
      {trailing ?? (
        <IconButton
          icon="repeat"
          label={t('flow.playback.loop')}
          isSelected={isLooping}
          onPress={() => playback.setIsLooping(!isLooping)}
        />
      )}
    </View>
  );
}

export function PlayButton({
  playback: {isPlaying, schedule, play, pause},
}: Pick<Props, 'playback'>): ReactElement {
  const t = useTranslation();
  return (
    <IconButton
      variant="accent"
      icon={isPlaying ? 'pause' : 'play'}
      label={t(isPlaying ? 'flow.playback.pause' : 'flow.playback.play')}
      isDisabled={schedule.durationMs === 0}
      onPress={isPlaying ? pause : play}
    />
  );
}

export function SpeedButton({
  playback: {speed, setSpeed},
}: Pick<Props, 'playback'>): ReactElement {
  const localization = useLocalization();
  const isSlow = speed !== 1;
  const label = `${formatDecimal(localization, speed, isSlow ? 1 : 0)}×`;
  return (
    <Touchable
      aria-label={localization.translate('flow.playback.speed', {speed: label})}
      onPress={() => setSpeed(isSlow ? 1 : 0.5)}
      style={styles.speedButton}>
      <Text variant="label" color={isSlow ? 'gold' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}
