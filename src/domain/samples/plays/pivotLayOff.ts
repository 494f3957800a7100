import {moveAlong, passTo, shootAt} from 'src/domain/editor/script';
import {getPresetFormation} from 'src/domain/presets/formations';
import type {PlayDefinition} from 'src/domain/samples/types';
import {FIXO, LEFT_ALA, PIVOT, RIGHT_ALA} from './roles';

/** The pivot holds the ball up and lays it off to the fixo, who finds the left ala at the far post. */
export const PIVOT_LAY_OFF: PlayDefinition = {
  kind: 'tactics',
  formation: getPresetFormation('3-1'),
  approach: 'half',
  steps: [
    moveAlong(PIVOT, [[19.5, 8]]),
    passTo(RIGHT_ALA),
    passTo(PIVOT, {receive: 'immediate'}),
    moveAlong(LEFT_ALA, [
      [3, 7],
      [8.5, 3.3],
    ]),
    moveAlong(FIXO, [[13.5, 8]]),
    moveAlong(RIGHT_ALA, [[15, 18]]),
    moveAlong(PIVOT, [[17.5, 5.5]]),
    passTo(FIXO),
    passTo(LEFT_ALA, {receive: 'immediate', waitMode: 'manual', waitMs: 0}),
    shootAt([11.25, 0], {waitMode: 'manual', waitMs: 0}),
  ],
  coachingPoint: {actionIndex: 7, center: [4.5, 17]},
};
