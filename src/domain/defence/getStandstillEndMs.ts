import {findFloorIndex} from 'src/domain/geometry/series';
import type {Track} from 'src/domain/timeline/track';

/**
 * Returns the time until which `track` keeps its position at `tMs`, which is at most `tMs` during a
 * movement. Most players stand still on most ticks, so values derived from them are reused until then.
 */
export function getStandstillEndMs(
  {timesMs, xs, ys}: Track,
  tMs: number,
): number {
  const index = findFloorIndex(timesMs, tMs);
  if (index === timesMs.length - 1) {
    return Infinity;
  }
  const isStill = xs[index] === xs[index + 1] && ys[index] === ys[index + 1];
  return timesMs[isStill ? index + 1 : index];
}
