import {getPathLength, type Path} from 'src/domain/geometry/path';
import {getDistance, type Point} from 'src/domain/geometry/point';
import {findFloorIndex} from 'src/domain/geometry/series';

/**
 * A piece's position in metres over time, linear between keyframes and constant outside them.
 * Parallel number arrays keep the copy to the UI thread cheap.
 */
export interface Track {
  readonly timesMs: number[];
  readonly xs: number[];
  readonly ys: number[];
}

export function createTrack(position: Point): Track {
  'worklet';
  return {timesMs: [0], xs: [position.x], ys: [position.y]};
}

export function sampleTrack(track: Track, tMs: number): Point {
  'worklet';
  const {timesMs, xs, ys} = track;
  const index = findFloorIndex(timesMs, tMs);
  if (index === timesMs.length - 1 || tMs <= timesMs[index]) {
    return {x: xs[index], y: ys[index]};
  }
  const ratio = (tMs - timesMs[index]) / (timesMs[index + 1] - timesMs[index]);
  return {
    x: xs[index] + (xs[index + 1] - xs[index]) * ratio,
    y: ys[index] + (ys[index + 1] - ys[index]) * ratio,
  };
}

export function getTrackEndMs(track: Track): number {
  return track.timesMs[track.timesMs.length - 1];
}

export function getTrackEnd(track: Track): Point {
  return sampleTrack(track, Infinity);
}

export function appendKeyframe(
  track: Track,
  tMs: number,
  position: Point,
): void {
  track.timesMs.push(tMs);
  track.xs.push(position.x);
  track.ys.push(position.y);
}

/** Appends a movement along `route` at constant speed. */
export function appendRoute(
  track: Track,
  route: Path,
  startMs: number,
  endMs: number,
): void {
  const totalLength = getPathLength(route);
  let length = 0;
  appendKeyframe(track, startMs, route[0]);
  for (let index = 1; index < route.length; index++) {
    length += getDistance(route[index - 1], route[index]);
    const progress = totalLength === 0 ? 1 : length / totalLength;
    appendKeyframe(track, startMs + (endMs - startMs) * progress, route[index]);
  }
}

/** Stops the movement at `tMs` by discarding later keyframes. */
export function truncateTrack(track: Track, tMs: number): void {
  const position = sampleTrack(track, tMs);
  const keyframeCount = findFloorIndex(track.timesMs, tMs) + 1;
  for (const values of [track.timesMs, track.xs, track.ys]) {
    values.length = keyframeCount;
  }
  appendKeyframe(track, tMs, position);
}
