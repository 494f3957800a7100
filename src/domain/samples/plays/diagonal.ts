import {
  moveAlong,
  passThrough,
  passTo,
  shootAt,
} from 'src/domain/editor/script';
import {getPresetFormation} from 'src/domain/presets/formations';
import type {PlayDefinition} from 'src/domain/samples/types';
import {FIXO, LEFT_ALA, PIVOT, RIGHT_ALA} from './roles';

/** The fixo fakes the paralela and cuts to the far side, which the pivot and the left ala have cleared. */
export const DIAGONAL: PlayDefinition = {
  kind: 'tactics',
  formation: getPresetFormation('3-1'),
  approach: 'half',
  steps: [
    passTo(RIGHT_ALA),
    moveAlong(FIXO, [
      [12, 15.5],
      [5, 7],
    ]),
    moveAlong(PIVOT, [[17, 4.5]]),
    moveAlong(LEFT_ALA, [[8, 18]]),
    moveAlong(RIGHT_ALA, [[14.5, 17]], {waitMode: 'manual', waitMs: 1000}),
    passThrough([5, 7], {passStyle: 'lofted', receive: 'immediate'}),
    shootAt([11.25, 0]),
  ],
  coachingPoint: {actionIndex: 1, center: [2.5, 2]},
};
