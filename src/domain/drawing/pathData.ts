import {getPathLength, type Path} from 'src/domain/geometry/path';
import type {Point} from 'src/domain/geometry/point';
import {appendRoute, createTrack, sampleTrack} from 'src/domain/timeline/track';

// These functions build SVG path data from view coordinates.

const ARROWHEAD_HALF_ANGLE_RADIANS = 0.45;
const WAVE_SAMPLES_PER_PERIOD = 8;

export function formatPolyline(points: readonly Point[]): string {
  'worklet';
  return points
    .map(
      ({x, y}, index) =>
        `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`,
    )
    .join('');
}

function offsetByAngle(
  point: Point,
  angleRadians: number,
  distance: number,
): Point {
  'worklet';
  return {
    x: point.x + Math.cos(angleRadians) * distance,
    y: point.y + Math.sin(angleRadians) * distance,
  };
}

function getAngle(from: Point, to: Point): number {
  'worklet';
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** Returns a closed arrowhead of `length` at `tip`, pointing away from `from`. */
export function formatArrowhead(
  from: Point,
  tip: Point,
  length: number,
): string {
  'worklet';
  const angle = getAngle(tip, from);
  const corners = [
    tip,
    offsetByAngle(tip, angle - ARROWHEAD_HALF_ANGLE_RADIANS, length),
    offsetByAngle(tip, angle, length * 0.72),
    offsetByAngle(tip, angle + ARROWHEAD_HALF_ANGLE_RADIANS, length),
  ];
  return `${formatPolyline(corners)}Z`;
}

/** Returns a bar of `length` across `tip`, perpendicular to the line from `from`. */
export function formatCrossbar(
  from: Point,
  tip: Point,
  length: number,
): string {
  'worklet';
  const angle = getAngle(from, tip) + Math.PI / 2;
  return formatPolyline([
    offsetByAngle(tip, angle, -length / 2),
    offsetByAngle(tip, angle, length / 2),
  ]);
}

/** Returns a sine wave along `path` that starts and ends on it. */
export function buildWave(
  path: Path,
  wavelength: number,
  amplitude: number,
): Path {
  const length = getPathLength(path);
  const sampleCount =
    Math.max(1, Math.round(length / wavelength)) * WAVE_SAMPLES_PER_PERIOD;
  const track = createTrack(path[0]);
  appendRoute(track, path, 0, sampleCount);
  return Array.from({length: sampleCount + 1}, (_, index) => {
    const normalAngle =
      getAngle(sampleTrack(track, index - 1), sampleTrack(track, index + 1)) +
      Math.PI / 2;
    return offsetByAngle(
      sampleTrack(track, index),
      normalAngle,
      amplitude * Math.sin((2 * Math.PI * index) / WAVE_SAMPLES_PER_PERIOD),
    );
  });
}
