import type {DerivedValue, SharedValue} from 'react-native-reanimated';
import type {PlaybackSchedule} from 'src/domain/playback/schedule';

export type PlaybackSpeed = 1 | 0.5;

/** Where to move the playhead. A cue is resolved against the flow as it is after the next render. */
export type PlaybackCue =
  | {readonly type: 'start' | 'end' | 'playFromStart'}
  | {
      readonly type: 'actionStart' | 'actionEnd' | 'previewAction';
      readonly actionIndex: number;
    };

export interface PlaybackOptions {
  /** Defaults to "start". */
  readonly initialCue?: 'start' | 'end' | 'playFromStart';
  readonly isInitiallyLooping?: boolean;
  /** Called when playback reaches the end without looping. */
  readonly onFinish?: () => void;
}

export interface Playback {
  readonly schedule: PlaybackSchedule;
  readonly cursor: SharedValue<number>;
  /** The computed time that the court shows. */
  readonly playheadMs: DerivedValue<number>;
  /** The current action. It is 0 in a flow with no actions. */
  readonly actionIndex: number;
  /** False during the preview of a single action. */
  readonly isPlaying: boolean;
  readonly isPreviewing: boolean;
  /** True from an "actionStart" cue until the playhead next moves. */
  readonly isAtActionStart: boolean;
  readonly speed: PlaybackSpeed;
  readonly isLooping: boolean;
  /** Plays from the playhead, or from the start if the playhead is at the end. */
  play(): void;
  pause(): void;
  /** `value` is the scrubber's, from 0 to 1. */
  scrubTo(value: number): void;
  setCue(cue: PlaybackCue): void;
  setSpeed(speed: PlaybackSpeed): void;
  setIsLooping(isLooping: boolean): void;
}
