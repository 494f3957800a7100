import {
  moveAlong,
  passTo,
  shootAt,
  type ScriptStep,
} from 'src/domain/editor/script';
import type {Coordinates} from 'src/domain/presets/formations';
import type {DrillDefinition} from 'src/domain/samples/types';
import {placePiece, placePieces, placePlayer} from './pieces';

/** Through the ladder, receive, carry the ball through the gate and finish. */
function buildTurn(runnerId: string, exit: Coordinates): ScriptStep[] {
  return [
    moveAlong(runnerId, [
      [6, 26.5],
      [6, 20],
    ]),
    passTo(runnerId, {passStyle: 'soft', receive: 'immediate'}),
    moveAlong(runnerId, [[9, 16]]),
    shootAt([12.5, 11.5]),
    moveAlong(runnerId, [[8, 13.5], [3, 14], exit]),
  ];
}

export const LADDER: DrillDefinition = {
  kind: 'practice',
  viewRange: 'center',
  pieces: [
    placePiece('ladder', [6, 24]),
    {...placePiece('miniGoal', [12.5, 11.5]), rotationDegrees: 45},
    ...placePieces('cone', [6.7, 16.2], [9.6, 18.4]),
    placePlayer('red', 1, [6, 28]),
    placePlayer('red', 2, [3.8, 28.4]),
    placePlayer('red', 3, [1.6, 28.4]),
    placePlayer('yellow', 4, [16, 21.5]),
    ...placePieces('ball', [16, 21.5], [16, 21.5], [16, 21.5]),
  ],
  steps: [
    ...buildTurn('red-1', [2, 21]),
    ...buildTurn('red-2', [2, 18.5]),
    ...buildTurn('red-3', [2, 16]),
  ],
  coachingPoint: {actionIndex: 1, center: [19.5, 15]},
};
