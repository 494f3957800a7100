import {DISTANCE_EPSILON_M} from 'src/domain/flow/pieces';
import {findMinimum, getDistance} from 'src/domain/geometry/point';
import {sampleTrack} from 'src/domain/timeline/track';
import {TICK_MS} from './constants';
import type {Block, DefenceContext, Defender, Hold} from './types';

const BLOCK_RANGE_M = 2.5;
const HOLD_DURATION_MS = 800;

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
  tMs: number,
): Hold[] {
  return context.blocks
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
