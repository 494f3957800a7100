import {
  COURT_LENGTH_M,
  COURT_WIDTH_M,
  mirrorPosition,
} from 'src/domain/court/court';
import {clampNumber, type Point} from 'src/domain/geometry/point';
import type {SetPlay} from './types';

const CORNER_INSET_M = 0.15;
const KICK_IN_END_MARGIN_M = 1;

/** Returns the nearest position to `position` from which `setPlay` can be taken. */
export function snapToRestart(setPlay: SetPlay, position: Point): Point {
  if (setPlay === 'none') {
    return position;
  }
  const leftPosition =
    setPlay === 'corner'
      ? {x: CORNER_INSET_M, y: CORNER_INSET_M}
      : {
          x: 0,
          y: clampNumber(
            position.y,
            KICK_IN_END_MARGIN_M,
            COURT_LENGTH_M - KICK_IN_END_MARGIN_M,
          ),
        };
  return position.x < COURT_WIDTH_M / 2
    ? leftPosition
    : mirrorPosition(leftPosition);
}
