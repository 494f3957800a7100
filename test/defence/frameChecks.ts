import {ATTACKED_GOAL_CENTER} from 'src/domain/court/court';
import {getDistanceToPath} from 'src/domain/geometry/path';
import {getDistance, type Point} from 'src/domain/geometry/point';
import type {DefenderFrame, Frame} from './frames';

// The numbers in this file are the definitions of the thresholds in docs/defence.md, in metres and
// milliseconds. They are independent of the engine's constants.

export function getGoalDistance(position: Point): number {
  return getDistance(position, ATTACKED_GOAL_CENTER);
}

/** Returns the cosine of the angle at `vertex`. */
export function getCosine(vertex: Point, first: Point, second: Point): number {
  const dotProduct =
    (first.x - vertex.x) * (second.x - vertex.x) +
    (first.y - vertex.y) * (second.y - vertex.y);
  return (
    dotProduct / (getDistance(vertex, first) * getDistance(vertex, second))
  );
}

function isOverlapping(position: Point, others: readonly Point[]): boolean {
  return others.some(other => getDistance(position, other) < 1.2);
}

export function hasSharedMark({defenders}: Frame): boolean {
  const markIds = defenders.flatMap(({markId}) => markId ?? []);
  return new Set(markIds).size < markIds.length;
}

export function isHolderUnmarked({
  defenders,
  holderId,
  heldMs,
}: Frame): boolean {
  return heldMs >= 500 && defenders.every(({markId}) => markId !== holderId);
}

export function hasDefenderOverlap({
  defenders,
  goalkeeperPosition,
}: Frame): boolean {
  const positions = [
    ...defenders.map(({position}) => position),
    goalkeeperPosition,
  ];
  return positions.some((position, index) =>
    isOverlapping(position, positions.slice(index + 1)),
  );
}

export function hasAttackerOverlap({
  defenders,
  attackerPositions,
}: Frame): boolean {
  return defenders.some(({position}) =>
    isOverlapping(position, attackerPositions),
  );
}

export function hasDistantMark({markPosition}: DefenderFrame): boolean {
  return markPosition !== null && getGoalDistance(markPosition) > 5;
}

export function isOnWrongSide({
  position,
  markPosition,
}: DefenderFrame): boolean {
  return (
    markPosition !== null &&
    getGoalDistance(position) > getGoalDistance(markPosition)
  );
}

export function isSettled(
  {ballPosition, heldMs, isBeforeRestart}: Frame,
  pressLineY: number,
): boolean {
  return (
    !isBeforeRestart &&
    heldMs >= 900 &&
    ballPosition.y <= pressLineY &&
    getGoalDistance(ballPosition) > 5
  );
}

export function hasPressure({defenders, ballPosition}: Frame): boolean {
  return defenders.some(
    ({position}) =>
      getDistance(position, ballPosition) <= 3 &&
      getCosine(ballPosition, position, ATTACKED_GOAL_CENTER) >= Math.SQRT1_2,
  );
}

export function hasCover({defenders, ballPosition}: Frame): boolean {
  return defenders
    .map(({position}) => position)
    .sort(
      (first, second) =>
        getDistance(first, ballPosition) - getDistance(second, ballPosition),
    )
    .slice(1)
    .some(
      position =>
        getDistance(position, ballPosition) <= 8 &&
        getGoalDistance(position) <= getGoalDistance(ballPosition) - 2,
    );
}

export function getCenterOffset({x}: Point): number {
  return x - ATTACKED_GOAL_CENTER.x;
}

export function isCompact({defenders, ballPosition}: Frame): boolean {
  const farSideSign = -Math.sign(getCenterOffset(ballPosition));
  return defenders.every(
    ({position}) => getCenterOffset(position) * farSideSign <= 4,
  );
}

export function isGoalkeeperOffLine({
  ballPosition,
  goalkeeperPosition,
}: Frame): boolean {
  return (
    getDistanceToPath(
      [ATTACKED_GOAL_CENTER, ballPosition],
      goalkeeperPosition,
    ) > 0.5
  );
}
