import {
  useCallback,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import {useDerivedValue} from 'react-native-reanimated';
import type {FlowContent} from 'src/domain/flow/types';
import {clampNumber} from 'src/domain/geometry/point';
import {evaluateSeries, invertSeries} from 'src/domain/geometry/series';
import {
  buildPlaybackSchedule,
  getActionCursor,
  getActionIndexAt,
  getCursorAtTime,
  getEndCursor,
} from 'src/domain/playback/schedule';
import type {Simulation} from 'src/domain/simulation/simulateFlow';
import type {
  Playback,
  PlaybackCue,
  PlaybackOptions,
  PlaybackSpeed,
} from './types';
import {useCursorClock} from './useCursorClock';

type PlaybackStatus = 'paused' | 'atActionStart' | 'playing' | 'previewing';

const CUE_STATUSES: Record<PlaybackCue['type'], PlaybackStatus> = {
  start: 'paused',
  end: 'paused',
  playFromStart: 'playing',
  actionStart: 'atActionStart',
  actionEnd: 'paused',
  previewAction: 'previewing',
};

/** Returns when the action and all earlier ones have ended. After the last action, the defence also settles. */
function getRestTimeMs(
  {timeline, durationMs}: Simulation,
  actionIndex: number,
): number {
  return actionIndex >= timeline.actions.length - 1
    ? durationMs
    : Math.max(
        0,
        ...timeline.actions
          .slice(0, actionIndex + 1)
          .map(action => action.computedEndMs),
      );
}

/** Controls the playhead of one flow. Give the calling component a `key` to start afresh with another flow. */
export function usePlayback(
  flow: FlowContent,
  simulation: Simulation,
  options: PlaybackOptions = {},
): Playback {
  const {initialCue = 'start', isInitiallyLooping = false, onFinish} = options;
  const schedule = useMemo(
    () => buildPlaybackSchedule(simulation, flow.annotations),
    [simulation, flow.annotations],
  );
  const {timeline} = simulation;
  const endActionIndex =
    timeline.invalidAction?.actionIndex ??
    Math.max(0, timeline.actions.length - 1);
  const [lastCue, setLastCue] = useState<PlaybackCue>({type: initialCue});
  const [actionIndex, setActionIndex] = useState(
    initialCue === 'end' ? endActionIndex : 0,
  );
  const [status, setStatus] = useState(CUE_STATUSES[initialCue]);
  const [speed, setSpeed] = useState<PlaybackSpeed>(1);
  const [isLooping, setIsLooping] = useState(isInitiallyLooping);

  const {cursor, startRun, stopRun} = useCursorClock(
    initialCue === 'end' ? getEndCursor(schedule) : 0,
    speed,
    {onActionChange: setActionIndex, onFinish: finishRun},
  );
  const {cursorToTime} = schedule;
  const playheadMs = useDerivedValue(() =>
    evaluateSeries(cursorToTime, cursor.get()),
  );

  function playFrom(startCursor: number): void {
    const {elapsedToCursor, durationMs, actionIndexes} = schedule;
    // Resuming at an annotated action skips its hold; only playing from the start includes the first one.
    const startMs =
      startCursor === 0
        ? 0
        : evaluateSeries(invertSeries(elapsedToCursor), startCursor);
    setStatus('playing');
    startRun({
      clockToCursor: elapsedToCursor,
      startMs,
      endMs: durationMs,
      actionIndexes,
    });
  }

  function finishRun(): void {
    if (status === 'playing' && isLooping && schedule.durationMs > 0) {
      playFrom(0);
      return;
    }
    setStatus('paused');
    if (status === 'playing') {
      setActionIndex(endActionIndex);
      onFinish?.();
    }
  }

  function pauseAt(
    nextCursor: number,
    nextActionIndex: number = getActionIndexAt(schedule, nextCursor),
  ): void {
    stopRun(nextCursor);
    setStatus('paused');
    setActionIndex(nextActionIndex);
  }

  function previewAction(index: number): void {
    const endMs = getRestTimeMs(simulation, index);
    startRun({
      clockToCursor: invertSeries(cursorToTime),
      startMs: timeline.actions[index]?.motionStartMs ?? endMs,
      endMs,
      actionIndexes: null,
    });
  }

  /** Sets at once the state that needs no schedule, so that an edit and its cue take one render. */
  const setCue = useCallback(
    (cue: PlaybackCue) => {
      stopRun();
      setLastCue(cue);
      setStatus(CUE_STATUSES[cue.type]);
      if ('actionIndex' in cue) {
        setActionIndex(cue.actionIndex);
      }
    },
    [stopRun],
  );

  const moveToCue = useEffectEvent((cue: PlaybackCue) => {
    switch (cue.type) {
      case 'start':
        return pauseAt(0);
      case 'end':
        return pauseAt(getEndCursor(schedule), endActionIndex);
      case 'playFromStart':
        return playFrom(0);
      case 'actionStart':
        return stopRun(getActionCursor(schedule, cue.actionIndex));
      case 'actionEnd':
        return stopRun(
          getCursorAtTime(schedule, getRestTimeMs(simulation, cue.actionIndex)),
        );
      case 'previewAction':
        return previewAction(cue.actionIndex);
    }
  });
  useLayoutEffect(() => moveToCue(lastCue), [lastCue]);

  return {
    schedule,
    cursor,
    playheadMs,
    actionIndex: clampNumber(
      actionIndex,
      0,
      Math.max(0, flow.actions.length - 1),
    ),
    isPlaying: status === 'playing',
    isPreviewing: status === 'previewing',
    isAtActionStart: status === 'atActionStart',
    speed,
    isLooping,
    play: () =>
      playFrom(
        status === 'previewing' || cursor.get() >= getEndCursor(schedule)
          ? 0
          : cursor.get(),
      ),
    pause: () => {
      stopRun();
      setStatus('paused');
    },
    scrubTo: value =>
      pauseAt(
        evaluateSeries(schedule.scrubberToCursor, value),
        value >= 1 ? endActionIndex : undefined,
      ),
    setCue,
    setSpeed,
    setIsLooping,
  };
}
