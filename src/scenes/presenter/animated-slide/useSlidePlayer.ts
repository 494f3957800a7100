import {useEffect, useState} from 'react';
import type {Flow} from 'src/domain/flow/types';
import {END_DELAY_MS, START_DELAY_MS} from 'src/domain/note/slideTiming';
import {
  useFlowPlayer,
  type FlowPlayerModel,
} from 'src/features/playback/FlowPlayer';
import type {PlaybackSpeed} from 'src/features/playback/types';
import {useTimeout} from 'src/scenes/presenter/useTimeout';

type SlidePhase = 'startDelay' | 'playing' | 'endDelay' | 'paused';

interface SlidePlayerOptions {
  readonly speed: PlaybackSpeed;
  readonly isLooping: boolean;
  readonly onFinish: () => void;
}

/** Plays `flow` with a delay before and after it. The delays count as playing, so they can be paused. */
export function useSlidePlayer(
  flow: Flow,
  {speed, isLooping, onFinish}: SlidePlayerOptions,
): FlowPlayerModel {
  const [phase, setPhase] = useState<SlidePhase>('startDelay');
  const player = useFlowPlayer(flow, {onFinish: () => setPhase('endDelay')});
  const {playback} = player;
  const {setSpeed} = playback;

  function play(): void {
    // The duration is 0 when the first action is invalid.
    if (playback.schedule.durationMs === 0) {
      setPhase('endDelay');
      return;
    }
    setPhase('playing');
    playback.play();
  }

  function pause(): void {
    setPhase('paused');
    playback.pause();
  }

  function scrubTo(value: number): void {
    setPhase('paused');
    playback.scrubTo(value);
  }

  function restartSlide(): void {
    setPhase('startDelay');
    playback.setCue({type: 'start'});
  }

  useEffect(() => setSpeed(speed), [setSpeed, speed]);
  useTimeout(play, phase === 'startDelay' ? START_DELAY_MS : null);
  useTimeout(
    isLooping ? restartSlide : onFinish,
    phase === 'endDelay' ? END_DELAY_MS : null,
  );

  return {
    ...player,
    playback: {
      ...playback,
      isPlaying: phase !== 'paused',
      play,
      pause,
      scrubTo,
    },
  };
}
