import type {Annotation} from 'src/domain/flow/types';
import {clampNumber} from 'src/domain/geometry/point';
import {
  evaluateSeries,
  invertSeries,
  type Series,
} from 'src/domain/geometry/series';
import type {Simulation} from 'src/domain/simulation/simulateFlow';

const ANNOTATION_HOLD_MS = 1500;
/** Every step gets at least this share of an average step's width on the scrubber. */
const MIN_SCRUB_SHARE = 0.5;

/**
 * Divides a simulation into steps, one for each action in time order. A step lasts until the next
 * one starts, so it may have no duration. A "cursor" is a step index plus the fraction of that step
 * that has passed; unlike a time, it tells apart actions that start together.
 */
export interface PlaybackSchedule {
  /** The action index of each step. A flow with no playable action has one step, with index 0. */
  readonly actionIndexes: readonly number[];
  /** Maps a cursor to computed time. */
  readonly cursorToTime: Series;
  /** Maps elapsed playback time, which includes the annotation holds, to a cursor. */
  readonly elapsedToCursor: Series;
  /** Maps the scrubber's value, from 0 to 1, to a cursor. */
  readonly scrubberToCursor: Series;
  /** The simulation's duration plus the annotation holds. */
  readonly durationMs: number;
}

export function buildPlaybackSchedule(
  simulation: Simulation,
  annotations: readonly Annotation[],
): PlaybackSchedule {
  const {actions} = simulation.timeline;
  const actionIndexes =
    actions.length === 0
      ? [0]
      : actions
          .map((_, index) => index)
          .sort(
            (first, second) =>
              actions[first].motionStartMs - actions[second].motionStartMs ||
              first - second,
          );
  const timesMs = [
    0,
    ...actionIndexes.slice(1).map(index => actions[index].motionStartMs),
    simulation.durationMs,
  ];
  const cursors = timesMs.map((_, cursor) => cursor);
  const minScrubWidth = Math.max(
    1,
    (MIN_SCRUB_SHARE * simulation.durationMs) / actionIndexes.length,
  );

  const elapsedToCursor = {inputs: [0], outputs: [0]};
  const scrubOffsets = [0];
  let totalHoldMs = 0;
  actionIndexes.forEach((actionIndex, stepIndex) => {
    if (
      annotations.some(annotation => annotation.actionIndex === actionIndex)
    ) {
      totalHoldMs += ANNOTATION_HOLD_MS;
      elapsedToCursor.inputs.push(timesMs[stepIndex] + totalHoldMs);
      elapsedToCursor.outputs.push(stepIndex);
    }
    elapsedToCursor.inputs.push(timesMs[stepIndex + 1] + totalHoldMs);
    elapsedToCursor.outputs.push(stepIndex + 1);
    scrubOffsets.push(
      scrubOffsets[stepIndex] +
        Math.max(minScrubWidth, timesMs[stepIndex + 1] - timesMs[stepIndex]),
    );
  });

  return {
    actionIndexes,
    cursorToTime: {inputs: cursors, outputs: timesMs},
    elapsedToCursor,
    scrubberToCursor: {
      inputs: scrubOffsets.map(
        offset => offset / scrubOffsets[actionIndexes.length],
      ),
      outputs: cursors,
    },
    durationMs: simulation.durationMs + totalHoldMs,
  };
}

export function getEndCursor(schedule: PlaybackSchedule): number {
  return schedule.actionIndexes.length;
}

export function getActionIndexAt(
  schedule: Pick<PlaybackSchedule, 'actionIndexes'>,
  cursor: number,
): number {
  'worklet';
  return schedule.actionIndexes[
    clampNumber(Math.floor(cursor), 0, schedule.actionIndexes.length - 1)
  ];
}

/** Returns the cursor at the start of the action, or the end cursor if the action is not playable. */
export function getActionCursor(
  schedule: PlaybackSchedule,
  actionIndex: number,
): number {
  const stepIndex = schedule.actionIndexes.indexOf(actionIndex);
  return stepIndex < 0 ? getEndCursor(schedule) : stepIndex;
}

export function getCursorAtTime(
  schedule: PlaybackSchedule,
  tMs: number,
): number {
  return evaluateSeries(invertSeries(schedule.cursorToTime), tMs);
}

/** What the court shows at one instant. */
export interface Moment {
  readonly tMs: number;
  readonly actionIndex: number;
}

/** Returns what uninterrupted playback shows after `elapsedMs`. */
export function getMomentAt(
  schedule: PlaybackSchedule,
  elapsedMs: number,
): Moment {
  const cursor = evaluateSeries(schedule.elapsedToCursor, elapsedMs);
  return {
    tMs: evaluateSeries(schedule.cursorToTime, cursor),
    actionIndex: getActionIndexAt(schedule, cursor),
  };
}
