import {passTo} from 'src/domain/editor/script';
import type {DrillDefinition} from 'src/domain/samples/types';
import {placePieces, placePlayer} from './pieces';

/** The balls start at opposite corners and go once round the square together. */
export const TWO_BALL_SQUARE: DrillDefinition = {
  kind: 'practice',
  viewRange: 'center',
  ballTimingMode: 'concurrent',
  pieces: [
    ...placePieces(
      'cone',
      [6.8, 24.2],
      [13.2, 24.2],
      [13.2, 17.8],
      [6.8, 17.8],
    ),
    placePlayer('red', 1, [5, 26]),
    placePlayer('blue', 2, [15, 26]),
    placePlayer('red', 3, [15, 16]),
    placePlayer('blue', 4, [5, 16]),
    ...placePieces('ball', [5, 26], [15, 16]),
  ],
  steps: [
    ['blue-2', 'blue-4'],
    ['red-3', 'red-1'],
    ['blue-4', 'blue-2'],
    ['red-1', 'red-3'],
  ].flatMap(([firstReceiverId, secondReceiverId]) => [
    passTo(firstReceiverId, {ballId: 'ball-1', passStyle: 'soft'}),
    passTo(secondReceiverId, {ballId: 'ball-2', passStyle: 'soft'}),
  ]),
  coachingPoint: {actionIndex: 2, center: [1, 12.5]},
};
