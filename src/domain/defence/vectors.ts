import {ATTACKED_GOAL_CENTER} from 'src/domain/court/court';
import {
  getDistance,
  interpolatePoint,
  type Point,
} from 'src/domain/geometry/point';

export const ZERO_VECTOR: Point = {x: 0, y: 0};

export function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

export function getSquaredLength({x, y}: Point): number {
  return x * x + y * y;
}

export function getGoalDistance(position: Point): number {
  return getDistance(position, ATTACKED_GOAL_CENTER);
}

export function getVelocity(from: Point, to: Point, durationS: number): Point {
  return {x: (to.x - from.x) / durationS, y: (to.y - from.y) / durationS};
}

export function addScaled(point: Point, vector: Point, scale: number): Point {
  return {x: point.x + vector.x * scale, y: point.y + vector.y * scale};
}

/** Returns the nearest point to `point` that is at most `maxDistance` from `center`. */
export function limitDistance(
  center: Point,
  point: Point,
  maxDistance: number,
): Point {
  const distance = getDistance(center, point);
  return distance > maxDistance
    ? interpolatePoint(center, point, maxDistance / distance)
    : point;
}
