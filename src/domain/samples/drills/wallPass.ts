import {
  moveAlong,
  passThrough,
  passTo,
  shootAt,
} from 'src/domain/editor/script';
import type {DrillDefinition} from 'src/domain/samples/types';
import {placePiece, placePieces, placePlayer} from './pieces';

/** Two lines take turns to play off the wall player. Each cone stands for a defender. */
export const WALL_PASS: DrillDefinition = {
  kind: 'practice',
  viewRange: 'half',
  pieces: [
    ...placePieces('cone', [14.3, 11.3], [5.7, 11.3]),
    placePlayer('red', 1, [15.5, 18]),
    placePlayer('red', 2, [4.5, 18]),
    placePlayer('red', 3, [15.5, 21.5]),
    placePlayer('red', 4, [4.5, 21.5]),
    placePlayer('yellow', 5, [10, 11.5]),
    placePiece('goalkeeper', [11.3, 1.3]),
    ...placePieces('ball', [15.5, 18], [4.5, 18], [15.5, 21.5], [4.5, 21.5]),
  ],
  steps: [
    moveAlong('red-1', [[15.2, 13.6]]),
    passTo('yellow-5', {passStyle: 'soft', receive: 'immediate'}),
    moveAlong('red-1', [
      [16.3, 11.2],
      [15, 8.4],
    ]),
    passThrough([15, 8.4], {passStyle: 'soft', receive: 'immediate'}),
    shootAt([8.75, 0]),
    moveAlong('red-1', [
      [18.5, 10],
      [18.5, 21.5],
    ]),
    moveAlong('goalkeeper', [[8.7, 1.3]]),

    moveAlong('red-2', [[4.8, 13.6]]),
    passTo('yellow-5', {passStyle: 'soft', receive: 'immediate'}),
    moveAlong('red-2', [
      [3.7, 11.2],
      [5, 8.4],
    ]),
    passThrough([5, 8.4], {passStyle: 'soft', receive: 'immediate'}),
    shootAt([11.25, 0]),
  ],
  coachingPoint: {actionIndex: 1, center: [2, 5]},
};
