import {PRESS_LINE_Y_M, TICK_MS, TICK_S} from 'src/domain/defence/constants';
import type {FlowContent} from 'src/domain/flow/types';
import {getDistance, type Point} from 'src/domain/geometry/point';
import {
  getCenterOffset,
  getCosine,
  getGoalDistance,
  hasAttackerOverlap,
  hasCover,
  hasDefenderOverlap,
  hasDistantMark,
  hasPressure,
  hasSharedMark,
  isCompact,
  isGoalkeeperOffLine,
  isHolderUnmarked,
  isOnWrongSide,
  isSettled,
} from './frameChecks';
import {listFrames} from './frames';

const REGAIN_WINDOW_TICK_COUNT = 1000 / TICK_MS;
const MIN_REVERSAL_SPEED_MPS = 0.5;

/** docs/defence.md defines each figure. A percentage is of ticks unless stated. */
export interface DefenceMetrics {
  readonly sharedMarkPercent: number;
  readonly unmarkedHolderPercent: number;
  readonly defenderOverlapPercent: number;
  readonly attackerOverlapPercent: number;
  /** Of the samples of one defender on one tick, with its mark over 5 m from the goal. */
  readonly wrongSidePercent: number;
  readonly wrongSideTickPercent: number;
  readonly regainsPerDefenderMinute: number;
  readonly reversalsPerDefenderMinute: number;
  readonly pressurePercent: number;
  readonly coverPercent: number;
  readonly compactPercent: number;
  readonly goalkeeperOffLinePercent: number;
  readonly maxSpeedMps: number;
}

function countRegains(markIds: readonly (string | null)[]): number {
  return markIds.filter(
    (markId, index) =>
      markId !== null &&
      markId !== markIds[index - 1] &&
      markIds
        .slice(Math.max(0, index - 1 - REGAIN_WINDOW_TICK_COUNT), index)
        .includes(markId),
  ).length;
}

function listSpeedsMps(positions: readonly Point[]): number[] {
  return positions
    .slice(1)
    .map((position, index) => getDistance(positions[index], position) / TICK_S);
}

function countReversals(positions: readonly Point[]): number {
  return listSpeedsMps(positions).filter(
    (speedMps, index, speedsMps) =>
      index > 0 &&
      Math.min(speedMps, speedsMps[index - 1]) > MIN_REVERSAL_SPEED_MPS &&
      getCosine(positions[index], positions[index - 1], positions[index + 1]) >
        0,
  ).length;
}

function getPercent<Sample>(
  samples: readonly Sample[],
  isMatch: (sample: Sample) => boolean,
): number {
  return (100 * samples.filter(isMatch).length) / samples.length;
}

export function measureDefence(flows: readonly FlowContent[]): DefenceMetrics {
  const framesByFlow = flows.map(listFrames);
  const frames = framesByFlow.flat();
  const settledFrames = flows.flatMap(({defenceSettings}, index) =>
    framesByFlow[index].filter(frame =>
      isSettled(frame, PRESS_LINE_Y_M[defenceSettings.approach]),
    ),
  );
  const histories = framesByFlow.flatMap(flowFrames =>
    flowFrames[0].defenders.map((_, index) => ({
      positions: flowFrames.map(({defenders}) => defenders[index].position),
      markIds: flowFrames.map(({defenders}) => defenders[index].markId),
    })),
  );
  const defenderFrames = frames.flatMap(({defenders}) => defenders);
  const defenderMinutes = (defenderFrames.length * TICK_S) / 60;
  const getRate = (counts: readonly number[]): number =>
    counts.reduce((sum, count) => sum + count, 0) / defenderMinutes;
  return {
    sharedMarkPercent: getPercent(frames, hasSharedMark),
    unmarkedHolderPercent: getPercent(frames, isHolderUnmarked),
    defenderOverlapPercent: getPercent(frames, hasDefenderOverlap),
    attackerOverlapPercent: getPercent(frames, hasAttackerOverlap),
    wrongSidePercent: getPercent(
      defenderFrames.filter(hasDistantMark),
      isOnWrongSide,
    ),
    wrongSideTickPercent: getPercent(frames, ({defenders}) =>
      defenders.filter(hasDistantMark).some(isOnWrongSide),
    ),
    regainsPerDefenderMinute: getRate(
      histories.map(({markIds}) => countRegains(markIds)),
    ),
    reversalsPerDefenderMinute: getRate(
      histories.map(({positions}) => countReversals(positions)),
    ),
    pressurePercent: getPercent(settledFrames, hasPressure),
    coverPercent: getPercent(
      settledFrames.filter(
        ({ballPosition}) => getGoalDistance(ballPosition) > 10,
      ),
      hasCover,
    ),
    compactPercent: getPercent(
      settledFrames.filter(
        ({ballPosition}) => Math.abs(getCenterOffset(ballPosition)) > 5,
      ),
      isCompact,
    ),
    goalkeeperOffLinePercent: getPercent(frames, isGoalkeeperOffLine),
    maxSpeedMps: Math.max(
      ...histories.map(({positions}) => Math.max(...listSpeedsMps(positions))),
    ),
  };
}
