import {moveAlong, passTo, shootAt} from 'src/domain/editor/script';
import type {DrillDefinition} from 'src/domain/samples/types';
import {placePiece, placePieces, placePlayer} from './pieces';

/** The carrier draws the first defender, the wide player draws the second, and the far post is free. */
export const COUNTER_ATTACK: DrillDefinition = {
  kind: 'practice',
  viewRange: 'half',
  pieces: [
    ...placePieces('cone', [1.2, 20], [8, 21.5], [18.8, 20]),
    placePlayer('red', 1, [10, 21.5]),
    placePlayer('red', 2, [3.2, 20]),
    placePlayer('red', 3, [16.8, 20]),
    placePlayer('blue', 4, [10, 13]),
    placePlayer('blue', 5, [10, 8]),
    placePiece('goalkeeper', [10, 1.3]),
    placePiece('ball', [10, 21.5]),
  ],
  steps: [
    moveAlong('red-2', [
      [3.8, 10],
      [7.3, 2.4],
    ]),
    moveAlong('red-3', [
      [17.6, 14],
      [16.8, 9],
    ]),
    moveAlong('red-1', [[10.3, 15.3]]),
    passTo('red-3', {passStyle: 'soft', receive: 'immediate'}),
    moveAlong('blue-5', [[14, 7.4]]),
    moveAlong('blue-4', [[10, 7.5]]),
    moveAlong('goalkeeper', [[11.8, 1.5]]),
    moveAlong('red-1', [[11.5, 11.5]]),
    moveAlong('red-3', [[16.2, 5.2]]),
    passTo('red-2', {receive: 'immediate'}),
    shootAt([9, 0]),
  ],
  coachingPoint: {actionIndex: 3, center: [13.5, 4.5]},
};
