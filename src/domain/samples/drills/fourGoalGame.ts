import {moveAlong, passTo, shootAt} from 'src/domain/editor/script';
import {createPiece} from 'src/domain/flow/factories';
import type {DrillDefinition} from 'src/domain/samples/types';
import {placePiece, placePlayer} from './pieces';

/** Red draws blue to the right goal, then switches through the free player and scores in the left one. */
export const FOUR_GOAL_GAME: DrillDefinition = {
  kind: 'practice',
  viewRange: 'center',
  pieces: [
    createPiece('miniGoal', {x: 4, y: 11}, {id: 'blue-left-goal'}),
    createPiece('miniGoal', {x: 16, y: 11}, {id: 'blue-right-goal'}),
    createPiece(
      'miniGoal',
      {x: 4, y: 29},
      {id: 'red-left-goal', rotationDegrees: 180},
    ),
    createPiece(
      'miniGoal',
      {x: 16, y: 29},
      {id: 'red-right-goal', rotationDegrees: 180},
    ),
    placePlayer('red', 1, [12, 26]),
    placePlayer('red', 2, [17.5, 22]),
    placePlayer('red', 3, [2.5, 22]),
    placePlayer('blue', 4, [11.6, 23]),
    placePlayer('blue', 5, [15, 17.5]),
    placePlayer('blue', 6, [7, 17]),
    placePiece('free', [9, 20.5]),
    placePiece('ball', [12, 26]),
  ],
  steps: [
    passTo('red-2', {passStyle: 'soft', receive: 'immediate'}),
    moveAlong('blue-5', [[17, 15.8]]),
    moveAlong('blue-6', [[12.8, 14.8]]),
    moveAlong('blue-4', [[15.2, 22]]),
    moveAlong('red-2', [[17.8, 18.4]]),
    moveAlong('red-3', [[3, 17]]),
    passTo('free', {passStyle: 'soft'}),
    passTo('red-3', {passStyle: 'soft', receive: 'immediate'}),
    moveAlong('blue-6', [[8, 13.6]]),
    moveAlong('blue-4', [[11.5, 19.5]]),
    moveAlong('red-3', [[3.6, 14.5]]),
    shootAt([4, 11]),
  ],
  coachingPoint: {actionIndex: 6, center: [0, 13]},
};
