import {clampNumber, getDistance, type Point} from './point';

export interface Bounds {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export function getBounds(
  points: readonly Point[],
  padding: number = 0,
): Bounds {
  'worklet';
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  return {
    left: Math.min(...xs) - padding,
    top: Math.min(...ys) - padding,
    right: Math.max(...xs) + padding,
    bottom: Math.max(...ys) + padding,
  };
}

export function getBoundsCenter({left, top, right, bottom}: Bounds): Point {
  'worklet';
  return {x: (left + right) / 2, y: (top + bottom) / 2};
}

/** Returns 0 for a point inside `bounds`. */
export function getDistanceToBounds(
  {left, top, right, bottom}: Bounds,
  point: Point,
): number {
  return getDistance(point, {
    x: clampNumber(point.x, left, right),
    y: clampNumber(point.y, top, bottom),
  });
}
