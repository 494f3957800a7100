import {moveAlong, passTo, winBall} from 'src/domain/editor/script';
import type {DrillDefinition} from 'src/domain/samples/types';
import {placePiece, placePieces, placePlayer} from './pieces';

/** The defenders' runs come before each pass, so that they move while the ball travels. */
export const KEEP_AWAY: DrillDefinition = {
  kind: 'practice',
  viewRange: 'center',
  pieces: [
    ...placePieces(
      'marker',
      [4.5, 26.5],
      [15.5, 26.5],
      [15.5, 15.5],
      [4.5, 15.5],
    ),
    placePlayer('red', 1, [10, 26.5]),
    placePlayer('red', 2, [15.5, 21]),
    placePlayer('red', 3, [10, 15.5]),
    placePlayer('red', 4, [4.5, 21]),
    placePlayer('blue', 5, [8.8, 24.2]),
    placePlayer('blue', 6, [10, 20.5]),
    placePiece('ball', [10, 26.5]),
  ],
  steps: [
    moveAlong('blue-5', [[13, 22.2]]),
    passTo('red-2', {passStyle: 'soft'}),
    moveAlong('blue-6', [[8.2, 17.6]]),
    passTo('red-3', {passStyle: 'soft'}),
    // The defenders are apart, which opens the pass between them.
    passTo('red-1', {receive: 'immediate'}),
    moveAlong('blue-6', [[7.6, 21]]),
    moveAlong('blue-5', [[11, 23.4]]),
    passTo('red-4', {passStyle: 'soft', receive: 'immediate'}),
    moveAlong('blue-6', [[4.5, 21]]),
    winBall('blue-6', {winMode: 'colourAndPosition'}),
    // Ids name the starting colour: blue-5 and blue-6 now attack, and red-1 and red-4 defend.
    moveAlong('red-4', [[9.2, 19.2]]),
    passTo('red-3', {passStyle: 'soft', waitMode: 'manual', waitMs: 500}),
    moveAlong('red-1', [[12.8, 21.6]]),
    passTo('red-2', {passStyle: 'soft'}),
  ],
  coachingPoint: {actionIndex: 4, center: [0.5, 12.5]},
};
