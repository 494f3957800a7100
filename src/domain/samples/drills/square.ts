import {moveAlong, passTo} from 'src/domain/editor/script';
import type {DrillDefinition} from 'src/domain/samples/types';
import {placePiece, placePieces, placePlayer} from './pieces';

/** Each player passes to the next corner and follows the pass. */
export const SQUARE: DrillDefinition = {
  kind: 'practice',
  viewRange: 'center',
  pieces: [
    ...placePieces(
      'marker',
      [6.5, 24.5],
      [13.5, 24.5],
      [13.5, 17.5],
      [6.5, 17.5],
    ),
    placePlayer('red', 1, [5, 26]),
    placePlayer('red', 2, [15, 26]),
    placePlayer('red', 3, [15, 16]),
    placePlayer('red', 4, [5, 16]),
    placePlayer('red', 5, [2.8, 27.8]),
    placePiece('ball', [5, 26]),
  ],
  steps: [
    passTo('red-2'),
    moveAlong('red-1', [
      [10, 27.8],
      [15, 26],
    ]),
    passTo('red-3'),
    moveAlong('red-2', [
      [16.8, 21],
      [15, 16],
    ]),
    moveAlong('red-5', [[5, 26]]),
    passTo('red-4'),
    moveAlong('red-3', [
      [10, 14.2],
      [5, 16],
    ]),
    passTo('red-5'),
    moveAlong('red-4', [
      [3.2, 21],
      [5, 26],
    ]),
    passTo('red-1', {waitMode: 'manual', waitMs: 0}),
    moveAlong('red-5', [
      [10, 28],
      [17.2, 28.2],
    ]),
  ],
  coachingPoint: {actionIndex: 0, center: [19, 21]},
};
