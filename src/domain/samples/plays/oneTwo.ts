import {
  moveAlong,
  passThrough,
  passTo,
  shootAt,
} from 'src/domain/editor/script';
import {getPresetFormation} from 'src/domain/presets/formations';
import type {PlayDefinition} from 'src/domain/samples/types';
import {FIXO, PIVOT, RIGHT_ALA} from './roles';

/** The right ala plays off the fixo and runs outside the wing defender. */
export const ONE_TWO: PlayDefinition = {
  kind: 'tactics',
  formation: getPresetFormation('3-1'),
  approach: 'half',
  steps: [
    passTo(RIGHT_ALA),
    moveAlong(FIXO, [[9, 14.5]]),
    moveAlong(PIVOT, [[7.5, 3.5]]),
    moveAlong(RIGHT_ALA, [[15, 14.5]]),
    passTo(FIXO, {receive: 'immediate'}),
    moveAlong(RIGHT_ALA, [
      [18, 12],
      [15.5, 9.5],
    ]),
    passThrough([15.5, 9.5], {receive: 'immediate'}),
    shootAt([11.25, 0]),
  ],
  coachingPoint: {actionIndex: 4, center: [18, 7]},
};
