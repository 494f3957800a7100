import {DISTANCE_EPSILON_M} from 'src/domain/flow/pieces';
import {getLastPoint} from 'src/domain/geometry/path';
import {findMinimum, getDistance, type Point} from 'src/domain/geometry/point';
import {sampleTrack} from 'src/domain/timeline/track';
import type {Timeline} from 'src/domain/timeline/types';
import {TICK_MS} from './constants';
import type {DefenceContext, Defender, Hold} from './types';

const BLOCK_RANGE_M = 2.5;
const HOLD_DURATION_MS = 800;

/** A run with isBlock set. */
export interface Block {
  /** An index in DefenceContext.attackers. */
  readonly blockerIndex: number;
  readonly startMs: number;
  readonly endMs: number;
  readonly endPosition: Point;
}

export function listBlocks(
  context: DefenceContext,
  timeline: Timeline,
): Block[] {
  return timeline.actions
    .filter(({action}) => action.type === 'run' && action.isBlock)
    .map(({action, computedStartMs, computedEndMs, route}) => ({
      blockerIndex: context.attackers.findIndex(
        ({id}) => id === action.actorId,
      ),
      startMs: computedStartMs,
      endMs: computedEndMs,
      endPosition: getLastPoint(route),
    }));
}

/** A recorded defender follows its track, and a goalkeeper the ball, so neither can be held. */
function findBlockedDefenderId(
  context: DefenceContext,
  defenders: readonly Defender[],
  {blockerIndex, endPosition}: Block,
): string | undefined {
  const candidates = [
    ...defenders.filter(({markIndex}) => markIndex !== blockerIndex),
    ...context.scriptedDefenders
      .filter(({isGoalkeeper, isRecorded}) => !isGoalkeeper && !isRecorded)
      .map(({id, track}) => ({id, position: sampleTrack(track, 0)})),
  ];
  return findMinimum(
    candidates,
    ({position}) => getDistance(position, endPosition),
    BLOCK_RANGE_M + DISTANCE_EPSILON_M,
  )?.id;
}

/** Returns the holds of the blocks that end during the tick that ends at `tMs`. */
export function createHolds(
  context: DefenceContext,
  defenders: readonly Defender[],
  blocks: readonly Block[],
  tMs: number,
): Hold[] {
  return blocks
    .filter(({endMs}) => endMs >= tMs - TICK_MS && endMs < tMs)
    .flatMap(block => {
      const defenderId = findBlockedDefenderId(context, defenders, block);
      return defenderId
        ? [
            {
              defenderId,
              startMs: block.endMs,
              endMs: block.endMs + HOLD_DURATION_MS,
            },
          ]
        : [];
    });
}

/**
 * Keeps each blocker's marker for the duration of the run. A handover would make the defender that
 * the run aims at the blocker's own marker, which cannot be held.
 */
export function lockBlockerMarks(
  defenders: readonly Defender[],
  blocks: readonly Block[],
  tMs: number,
): void {
  for (const {blockerIndex, startMs, endMs} of blocks) {
    const isRunning = startMs <= tMs && tMs <= endMs;
    const marker =
      isRunning && defenders.find(({markIndex}) => markIndex === blockerIndex);
    if (marker) {
      marker.markLockedUntilMs = Math.max(
        marker.markLockedUntilMs,
        endMs + TICK_MS,
      );
    }
  }
}

/** True if one of `holds`, all of which have started, overlaps the tick that ends at `tMs`. */
export function isHeld(
  defender: Defender,
  holds: readonly Hold[],
  tMs: number,
): boolean {
  return holds.some(
    ({defenderId, endMs}) =>
      defenderId === defender.id && endMs > tMs - TICK_MS,
  );
}
