import {ATTACKED_GOAL_CENTER} from 'src/domain/court/court';
import type {DefenceSettings} from 'src/domain/flow/types';
import {
  findMinimum,
  getDistance,
  interpolatePoint,
  type Point,
} from 'src/domain/geometry/point';
import {
  constrainTargets,
  coverHolder,
  splitBetweenAttackers,
} from './adjustTargets';
import {computeMarkingTarget} from './computeMarkingTarget';
import {PRESS_LINE_Y_M} from './constants';
import {getMark, isGuarded, listFreeAttackers} from './marks';
import type {AttackEstimate, Defender} from './types';
import {limitDistance} from './vectors';

const PRESSURE_DISTANCE_M = 2;
/** The marker stays closer to a dribbler by the distance covered in this time, so that a turn opens a smaller gap. */
const DRIBBLE_CLOSING_TIME_S = 0.1;
const SUPPORT_LINE_OFFSET_M = 3;
const LAST_LINE_OFFSET_M = 7;

/** A marker that waits on the press line stands goal-side of any attacker that occupies its position. */
function computePressureTarget(
  attack: AttackEstimate,
  pressLineY: number,
  pressureDistanceM: number,
): Point {
  const target = limitDistance(
    attack.ballPosition,
    ATTACKED_GOAL_CENTER,
    pressureDistanceM,
  );
  if (target.y <= pressLineY) {
    return target;
  }
  const linePosition = {x: target.x, y: pressLineY};
  const occupant = attack.attackers.find(
    ({position}) => getDistance(position, linePosition) < pressureDistanceM,
  );
  return occupant
    ? {x: target.x, y: occupant.position.y - pressureDistanceM}
    : linePosition;
}

/** A defender without a mark covers the midpoint between the ball and the goal. */
function computeSpareTarget(ballPosition: Point, maxY: number): Point {
  const {x, y} = interpolatePoint(ballPosition, ATTACKED_GOAL_CENTER, 0.5);
  return {x, y: Math.min(y, maxY)};
}

export function computeTargets(
  defenders: readonly Defender[],
  attack: AttackEstimate,
  settings: DefenceSettings,
  pressureDistanceM: number = PRESSURE_DISTANCE_M,
): void {
  const {attackers, ballPosition, holder} = attack;
  const coverRatio = settings.cover / 100;
  const pressLineY = PRESS_LINE_Y_M[settings.approach];
  const supportLineY = pressLineY - SUPPORT_LINE_OFFSET_M;
  const lastLineY = pressLineY - LAST_LINE_OFFSET_M;
  const deepestAttacker = findMinimum(attackers, ({position}) => position.y);
  for (const defender of defenders) {
    const mark = getMark(defender, attack);
    defender.reversalCount = 0;
    if (!mark) {
      defender.target = computeSpareTarget(ballPosition, supportLineY);
    } else if (mark === holder) {
      defender.target = computePressureTarget(
        attack,
        pressLineY,
        pressureDistanceM - DRIBBLE_CLOSING_TIME_S * mark.radialSpeedMps,
      );
    } else {
      const maxY = mark === deepestAttacker ? lastLineY : supportLineY;
      defender.target = computeMarkingTarget(
        mark,
        ballPosition,
        maxY,
        coverRatio,
      );
    }
  }

  const offBallDefenders = defenders.filter(
    ({markIndex}) => markIndex !== holder?.index,
  );
  const freeAttacker = listFreeAttackers(defenders, attack).find(
    attacker => !isGuarded(attacker, attack),
  );
  if (freeAttacker) {
    const freeTarget = computeMarkingTarget(
      freeAttacker,
      ballPosition,
      supportLineY,
      coverRatio,
    );
    splitBetweenAttackers(offBallDefenders, attack, freeAttacker, freeTarget);
  }
  if (ballPosition.y <= pressLineY) {
    coverHolder(offBallDefenders, attack, coverRatio);
  }
  constrainTargets(offBallDefenders, attack);
}
