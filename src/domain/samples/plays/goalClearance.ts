import {moveAlong, passTo, shootAt} from 'src/domain/editor/script';
import {
  getPresetFormation,
  placeAttackers,
  placeGoalkeeper,
} from 'src/domain/presets/formations';
import type {PlayDefinition} from 'src/domain/samples/types';

const LEFT_ALA = 'red-0';
const RIGHT_ALA = 'red-1';
const FIXO = 'red-2';
const PIVOT = 'red-3';

/** Three players draw the press in, the goalkeeper throws over it, and the right ala turns to support. */
export const GOAL_CLEARANCE: PlayDefinition = {
  kind: 'tactics',
  formation: {
    ...getPresetFormation('goalClearance'),
    // The goalkeeper stands at the front of the area, so the defender who presses it stays outside.
    positions: [
      placeGoalkeeper(35),
      ...placeAttackers([3, 34], [17, 30], [10, 29], [10, 20]),
    ],
  },
  approach: 'full',
  steps: [
    moveAlong(FIXO, [[15.5, 34]]),
    moveAlong(RIGHT_ALA, [
      [18, 32],
      [17.5, 19.5],
      [12, 8.5],
    ]),
    moveAlong(PIVOT, [
      [10, 23],
      [1.5, 17.5],
    ]),
    passTo(PIVOT, {passStyle: 'lofted'}),
    moveAlong(LEFT_ALA, [[8, 23.5]]),
    moveAlong(FIXO, [[13, 28]]),
    moveAlong(PIVOT, [[5, 7]]),
    passTo(RIGHT_ALA, {receive: 'immediate'}),
    shootAt([11.25, 0]),
  ],
  coachingPoint: {actionIndex: 0, center: [4.5, 8]},
};
