import {useEffect, useMemo, useRef} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {useLatestRef} from 'src/components/useLatestRef';
import {evaluateSeries, type Series} from 'src/domain/geometry/series';
import {getActionIndexAt} from 'src/domain/playback/schedule';

/** A frame that took longer, such as the first after the app resumes, advances the clock by this much. */
const MAX_FRAME_INTERVAL_MS = 250;

/** One stretch of playback. The clock goes from `startMs` to `endMs`. */
export interface ClockRun {
  readonly clockToCursor: Series;
  readonly startMs: number;
  readonly endMs: number;
  /** The action index of each step, or null to leave the current action unchanged. */
  readonly actionIndexes: readonly number[] | null;
}

interface ClockListeners {
  readonly onActionChange: (actionIndex: number) => void;
  readonly onFinish: () => void;
}

export interface CursorClock {
  readonly cursor: SharedValue<number>;
  startRun(run: ClockRun): void;
  /** Stops, and moves the cursor to `nextCursor` if it is given. */
  stopRun(nextCursor?: number): void;
}

/** Advances the playback cursor on the UI thread. React hears only of action changes and of the end. */
export function useCursorClock(
  initialCursor: number,
  speed: number,
  listeners: ClockListeners,
): CursorClock {
  const cursor = useSharedValue(initialCursor);
  const sharedSpeed = useSharedValue(speed);
  // A run ends when the id changes. The ref discards events that a replaced run had already sent.
  const activeRunId = useSharedValue(0);
  const runIdRef = useRef(0);
  const listenersRef = useLatestRef(listeners);
  useEffect(() => sharedSpeed.set(speed), [sharedSpeed, speed]);

  const clock = useMemo((): CursorClock => {
    function stopRun(nextCursor?: number): void {
      activeRunId.set(++runIdRef.current);
      if (nextCursor !== undefined) {
        cursor.set(nextCursor);
      }
    }

    function startRun({
      clockToCursor,
      startMs,
      endMs,
      actionIndexes,
    }: ClockRun): void {
      stopRun(evaluateSeries(clockToCursor, startMs));
      const runId = runIdRef.current;
      const getListeners = (): ClockListeners | null =>
        runId === runIdRef.current ? listenersRef.current : null;
      const reportActionChange = (actionIndex: number): void =>
        getListeners()?.onActionChange(actionIndex);
      const reportFinish = (): void => getListeners()?.onFinish();

      scheduleOnUI(() => {
        'worklet';
        let clockMs = startMs;
        let previousTimestamp: number | null = null;
        let previousActionIndex: number | null = null;

        function advanceFrame(timestamp: number): void {
          if (activeRunId.get() !== runId) {
            return;
          }
          const intervalMs = Math.min(
            MAX_FRAME_INTERVAL_MS,
            timestamp - (previousTimestamp ?? timestamp),
          );
          previousTimestamp = timestamp;
          clockMs = Math.min(endMs, clockMs + intervalMs * sharedSpeed.get());
          cursor.set(evaluateSeries(clockToCursor, clockMs));
          const actionIndex =
            actionIndexes && getActionIndexAt({actionIndexes}, cursor.get());
          if (actionIndex !== null && actionIndex !== previousActionIndex) {
            previousActionIndex = actionIndex;
            scheduleOnRN(reportActionChange, actionIndex);
          }
          if (clockMs < endMs) {
            requestAnimationFrame(advanceFrame);
          } else {
            scheduleOnRN(reportFinish);
          }
        }
        requestAnimationFrame(advanceFrame);
      });
    }

    return {cursor, startRun, stopRun};
  }, [activeRunId, cursor, listenersRef, sharedSpeed]);

  useEffect(() => () => clock.stopRun(), [clock]);
  return clock;
}
