import {moveAlong, passTo, shootAt} from 'src/domain/editor/script';
import {getPresetFormation} from 'src/domain/presets/formations';
import type {PlayDefinition} from 'src/domain/samples/types';
import {FIXO, LEFT_ALA, PIVOT, RIGHT_ALA} from './roles';

/** Each passer cuts inside and leaves by the far wing. The two loops form the figure of eight. */
export const EIGHT: PlayDefinition = {
  kind: 'tactics',
  formation: getPresetFormation('3-1'),
  approach: 'half',
  steps: [
    passTo(RIGHT_ALA),
    moveAlong(FIXO, [
      [10, 13],
      [5, 12.5],
      [3, 15],
    ]),
    moveAlong(LEFT_ALA, [
      [5, 19],
      [10.5, 20],
    ]),
    passTo(LEFT_ALA),
    passTo(FIXO),

    moveAlong(LEFT_ALA, [
      [10, 13],
      [15, 12],
      [17, 15.5],
    ]),
    moveAlong(RIGHT_ALA, [
      [15, 19.5],
      [10.5, 20],
    ]),
    passTo(RIGHT_ALA),
    moveAlong(PIVOT, [[19, 6]]),
    passTo(LEFT_ALA, {receive: 'immediate'}),

    moveAlong(RIGHT_ALA, [[10, 12]]),
    passTo(PIVOT, {receive: 'hold'}),
    passTo(RIGHT_ALA, {receive: 'immediate', waitMode: 'manual', waitMs: 500}),
    shootAt([8.75, 0]),
  ],
  coachingPoint: {actionIndex: 1, center: [4, 2.5]},
};
