import {ATTACKED_GOAL_CENTER, clampToCourt} from 'src/domain/court/court';
import type {DefenceSettings} from 'src/domain/flow/types';
import {
  clampNumber,
  getDistance,
  interpolatePoint,
  offsetToward,
  type Point,
} from 'src/domain/geometry/point';
import {findMark} from './assignMarks';
import {PRESS_LINE_Y_M} from './constants';
import type {AttackEstimate, Defender} from './types';

const PRESSURE_DISTANCE_M = 2;
const MARKING_DISTANCE_RATIO = 0.3;
const MAX_MARKING_DISTANCE_M = 4;
const MAX_COVER_BLEND = 0.5;
const MIN_COVER_WEIGHT = 0.2;
const TIGHT_MARKING_RADIUS_M = 4;
const COVER_RAMP_M = 6;
const SUPPORT_LINE_OFFSET_M = 3;
const COVER_DEPTH_M = 5;
const MIN_COVER_LINE_Y_M = 9;
const COVER_DROP_GAIN = 1.5;
const HOLDER_CLEARANCE_M = 4;

function computePressureTarget(
  holderPosition: Point,
  pressLineY: number,
): Point {
  const {x, y} = offsetToward(
    holderPosition,
    ATTACKED_GOAL_CENTER,
    PRESSURE_DISTANCE_M,
  );
  return {x, y: Math.min(y, pressLineY)};
}

function computeCoverTarget(
  markPosition: Point,
  holderPosition: Point,
  pressLineY: number,
  coverRatio: number,
): Point {
  const markToGoalDistance = getDistance(markPosition, ATTACKED_GOAL_CENTER);
  const markingDistance = clampNumber(
    MARKING_DISTANCE_RATIO *
      Math.min(getDistance(markPosition, holderPosition), markToGoalDistance),
    PRESSURE_DISTANCE_M,
    MAX_MARKING_DISTANCE_M,
  );
  const goalSidePosition = offsetToward(
    markPosition,
    ATTACKED_GOAL_CENTER,
    markingDistance,
  );
  const coverWeight = clampNumber(
    (markToGoalDistance - TIGHT_MARKING_RADIUS_M) / COVER_RAMP_M,
    MIN_COVER_WEIGHT,
    1,
  );
  const blendedPosition = interpolatePoint(
    goalSidePosition,
    holderPosition,
    MAX_COVER_BLEND * coverRatio * coverWeight,
  );
  const cappedY = Math.min(
    blendedPosition.y,
    goalSidePosition.y,
    pressLineY - SUPPORT_LINE_OFFSET_M,
  );
  const excessY = Math.max(
    0,
    cappedY - Math.max(MIN_COVER_LINE_Y_M, holderPosition.y - COVER_DEPTH_M),
  );
  const target = {
    x: blendedPosition.x,
    y: cappedY - excessY * Math.min(1, COVER_DROP_GAIN * coverRatio),
  };
  return getDistance(target, holderPosition) < HOLDER_CLEARANCE_M
    ? offsetToward(holderPosition, target, HOLDER_CLEARANCE_M)
    : target;
}

export function computeTargets(
  defenders: readonly Defender[],
  attack: AttackEstimate,
  settings: DefenceSettings,
): void {
  const pressLineY = PRESS_LINE_Y_M[settings.approach];
  for (const defender of defenders) {
    const mark = findMark(defender, attack);
    if (mark) {
      defender.target = clampToCourt(
        mark.id === attack.holderId
          ? computePressureTarget(mark.position, pressLineY)
          : computeCoverTarget(
              mark.position,
              attack.holderPosition,
              pressLineY,
              settings.cover / 100,
            ),
      );
    }
  }
}
