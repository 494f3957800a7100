import simplify from 'simplify-js';
import {MAX_PATH_POINT_COUNT} from 'src/domain/limits';
import {
  clampNumber,
  getDistance,
  interpolatePoint,
  offsetToward,
  type Point,
} from './point';

export type Path = readonly Point[];

const SMOOTHING_PASS_COUNT = 3;
const MAX_CORNER_CUT_M = 1;
const TRACE_TOLERANCE_M = 0.2;
const CURVE_TOLERANCE_M = 0.02;

export function getLastPoint(path: Path): Point {
  return path[path.length - 1];
}

export function getPathLength(path: Path): number {
  let length = 0;
  for (let index = 1; index < path.length; index++) {
    length += getDistance(path[index - 1], path[index]);
  }
  return length;
}

/** Returns the first `length` units of `path`. */
export function truncatePath(path: Path, length: number): Path {
  let remainingLength = Math.max(0, length);
  for (let index = 1; index < path.length; index++) {
    const segmentLength = getDistance(path[index - 1], path[index]);
    if (segmentLength >= remainingLength) {
      return [
        ...path.slice(0, index),
        offsetToward(path[index - 1], path[index], remainingLength),
      ];
    }
    remainingLength -= segmentLength;
  }
  return path;
}

/** Removes `startLength` units from the start of `path` and `endLength` units from its end. */
export function trimPath(
  path: Path,
  startLength: number,
  endLength: number,
): Path {
  const length = getPathLength(path) - endLength;
  const reversedPath = [...truncatePath(path, length)].reverse();
  return [...truncatePath(reversedPath, length - startLength)].reverse();
}

export function getPointAtLength(path: Path, length: number): Point {
  return getLastPoint(truncatePath(path, length));
}

/** Applies Douglas-Peucker, raising `tolerance` until at most MAX_PATH_POINT_COUNT points remain. */
export function simplifyPath(path: Path, tolerance: number): Path {
  const simplifiedPath = simplify([...path], tolerance, true);
  return simplifiedPath.length <= MAX_PATH_POINT_COUNT
    ? simplifiedPath
    : simplifyPath(path, tolerance * 1.5);
}

/** One pass of Chaikin's algorithm. The cut is capped so that a sharp feint keeps its depth. */
function cutCorners(path: Path): Path {
  return path.flatMap((point, index) =>
    index === 0 || index === path.length - 1
      ? [point]
      : [path[index - 1], path[index + 1]].map(neighbor =>
          offsetToward(
            point,
            neighbor,
            Math.min(MAX_CORNER_CUT_M, getDistance(point, neighbor) / 4),
          ),
        ),
  );
}

/** Converts raw touch positions in metres to a smooth path with the same end points. */
export function smoothTrace(trace: Path): Path {
  let path = simplifyPath(trace, TRACE_TOLERANCE_M);
  for (let passIndex = 0; passIndex < SMOOTHING_PASS_COUNT; passIndex++) {
    path = cutCorners(path);
  }
  return simplifyPath(path, CURVE_TOLERANCE_M);
}

/** Moves the first point to `start`. The displacement decays linearly to zero at the last point. */
export function movePathStart(path: Path, start: Point): Path {
  const totalLength = getPathLength(path);
  if (totalLength === 0) {
    return [start, getLastPoint(path)];
  }
  let length = 0;
  return path.map((point, index) => {
    length += index === 0 ? 0 : getDistance(path[index - 1], point);
    const weight = 1 - length / totalLength;
    return {
      x: point.x + (start.x - path[0].x) * weight,
      y: point.y + (start.y - path[0].y) * weight,
    };
  });
}

function getDistanceToSegment(start: Point, end: Point, point: Point): number {
  const squaredLength = getDistance(start, end) ** 2;
  const projection =
    (point.x - start.x) * (end.x - start.x) +
    (point.y - start.y) * (end.y - start.y);
  return getDistance(
    point,
    interpolatePoint(
      start,
      end,
      squaredLength === 0 ? 0 : clampNumber(projection / squaredLength, 0, 1),
    ),
  );
}

export function getDistanceToPath(path: Path, point: Point): number {
  return Math.min(
    ...path.map((end, index) =>
      getDistanceToSegment(path[Math.max(0, index - 1)], end, point),
    ),
  );
}
