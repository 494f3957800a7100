import {moveAlong, passTo, winBall} from 'src/domain/editor/script';
import type {DrillDefinition} from 'src/domain/samples/types';
import {placePiece, placePieces, placePlayer} from './pieces';

/** Red and yellow keep the ball from blue, until red loses it and takes blue's positions. */
export const THREE_COLOR_RONDO: DrillDefinition = {
  kind: 'practice',
  viewRange: 'center',
  pieces: [
    ...placePieces('cone', [3, 28], [17, 28], [17, 15], [3, 15]),
    placePlayer('red', 1, [10, 28]),
    placePlayer('red', 2, [17, 18.5]),
    placePlayer('red', 3, [3, 18.5]),
    placePlayer('yellow', 4, [17, 24.5]),
    placePlayer('yellow', 5, [10, 15]),
    placePlayer('yellow', 6, [3, 24.5]),
    placePlayer('blue', 7, [9.5, 25.3]),
    placePlayer('blue', 8, [12.5, 21]),
    placePlayer('blue', 9, [7.5, 21]),
    placePiece('ball', [10, 28]),
  ],
  steps: [
    moveAlong('blue-7', [[14.2, 24]]),
    passTo('yellow-4', {passStyle: 'soft'}),
    moveAlong('blue-8', [[14.6, 19.6]]),
    passTo('red-2', {passStyle: 'soft'}),
    moveAlong('blue-9', [[9.3, 17.8]]),
    moveAlong('blue-7', [[10.5, 23]]),
    passTo('yellow-5', {passStyle: 'soft'}),
    moveAlong('blue-9', [[6, 19.4]]),
    passTo('red-3', {passStyle: 'soft', receive: 'immediate'}),
    moveAlong('blue-9', [[3, 18.5]]),
    winBall('blue-9', {winMode: 'position'}),
    // Blue and yellow now keep the ball from red.
    moveAlong('red-3', [[5.6, 22.8]]),
    passTo('yellow-6', {passStyle: 'soft', waitMode: 'manual', waitMs: 500}),
    moveAlong('red-1', [[10, 25.4]]),
    moveAlong('red-2', [[12.8, 22]]),
    passTo('blue-7', {passStyle: 'soft'}),
    passTo('yellow-4', {passStyle: 'soft'}),
  ],
  coachingPoint: {actionIndex: 10, center: [13.5, 12.5]},
};
