import {clampNumber, type Point} from 'src/domain/geometry/point';

// A "position" is in metres: x runs across the court and y along it, with the attacked goal at y = 0.
// A stored point is normalised to 0–1. Distances are computed in metres because normalised x and y
// have different scales.
export const COURT_WIDTH_M = 20;
export const COURT_LENGTH_M = 40;
export const GOAL_WIDTH_M = 3;
export const GOAL_DEPTH_M = 1;
export const ATTACKED_GOAL_CENTER: Point = {x: COURT_WIDTH_M / 2, y: 0};
export const OWN_GOAL_CENTER: Point = {x: COURT_WIDTH_M / 2, y: COURT_LENGTH_M};

/** Stored coordinates keep five decimals, which is 0.4 mm along the court. */
const STORED_PRECISION = 1e5;

export const VIEW_RANGES = ['full', 'half', 'goal', 'center'] as const;
export type ViewRange = (typeof VIEW_RANGES)[number];

export const VIEW_RANGE_BOUNDS: Record<
  ViewRange,
  {minY: number; maxY: number}
> = {
  full: {minY: 0, maxY: 40},
  half: {minY: 0, maxY: 24},
  goal: {minY: 0, maxY: 13},
  center: {minY: 10, maxY: 30},
};

export function clampToCourt(position: Point): Point {
  'worklet';
  return {
    x: clampNumber(position.x, 0, COURT_WIDTH_M),
    y: clampNumber(position.y, 0, COURT_LENGTH_M),
  };
}

export function toPosition(storedPoint: Point): Point {
  return {x: storedPoint.x * COURT_WIDTH_M, y: storedPoint.y * COURT_LENGTH_M};
}

function roundCoordinate(value: number): number {
  // Adding 0 turns -0, which JSON cannot store, into 0.
  return Math.round(value * STORED_PRECISION) / STORED_PRECISION + 0;
}

export function normalizePosition({x, y}: Point): Point {
  return {
    x: roundCoordinate(x / COURT_WIDTH_M),
    y: roundCoordinate(y / COURT_LENGTH_M),
  };
}

/** Normalises `position`, clamped to the court. */
export function toStoredPoint(position: Point): Point {
  return normalizePosition(clampToCourt(position));
}

export function mirrorPosition(position: Point): Point {
  return {x: COURT_WIDTH_M - position.x, y: position.y};
}
