import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {IconButton} from 'src/components/IconButton';
import {useTranslation} from 'src/i18n';
import type {SlidePlayback, SlideProps} from 'src/scenes/presenter/types';
import {useIsCompact} from 'src/scenes/presenter/useIsCompact';
import {styles} from './styles';

export interface SlideControlsProps extends SlideProps {
  readonly playback: SlidePlayback;
  /** The scrubber, or the countdown of a still slide. */
  readonly timeline: ReactNode;
  readonly speedButton?: ReactNode;
}

export function SlideControls({
  entry,
  viewModel,
  playback,
  timeline,
  speedButton,
}: SlideControlsProps): ReactElement {
  const t = useTranslation();
  const isCompact = useIsCompact();
  const {isPlaying} = playback;
  const {isLooping, setIsLooping, showEntry} = viewModel;

  const transportButtons = (
    <View style={[styles.row, !isCompact && styles.wideTransport]}>
      <IconButton
        icon="skip-previous"
        label={t('notes.entry.previous')}
        isDisabled={entry.index === 0}
        onPress={() => showEntry(entry.index - 1)}
      />
      <IconButton
        variant="accent"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'flow.playback.pause' : 'flow.playback.play')}
        onPress={isPlaying ? playback.pause : playback.play}
        style={!isCompact && styles.largePlayButton}
      />
      <IconButton
        icon="skip-next"
        label={t('notes.entry.next')}
        onPress={() => showEntry(entry.index + 1)}
      />
    </View>
  );
  // The slot keeps its width on a still slide, so that no button moves between entries.
  const speedSlot = <View style={styles.speedSlot}>{speedButton}</View>;
  const loopButton = (
    <IconButton
      icon="repeat"
      label={t('flow.playback.loop')}
      variant="control"
      isSelected={isLooping}
      onPress={() => setIsLooping(!isLooping)}
    />
  );

  return isCompact ? (
    <View style={styles.row}>
      {transportButtons}
      {timeline}
      {speedSlot}
      {loopButton}
    </View>
  ) : (
    <>
      <View style={styles.timeline}>{timeline}</View>
      <View style={styles.buttons}>
        {speedSlot}
        {transportButtons}
        {loopButton}
      </View>
    </>
  );
}
