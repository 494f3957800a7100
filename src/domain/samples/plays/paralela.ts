import {
  moveAlong,
  passThrough,
  passTo,
  shootAt,
} from 'src/domain/editor/script';
import {getPresetFormation} from 'src/domain/presets/formations';
import type {PlayDefinition} from 'src/domain/samples/types';
import {FIXO, LEFT_ALA, PIVOT, RIGHT_ALA} from './roles';

/** The fixo passes wide, fakes inside and breaks to the touchline for a pass along it. */
export const PARALELA: PlayDefinition = {
  kind: 'tactics',
  formation: getPresetFormation('3-1'),
  approach: 'half',
  steps: [
    passTo(RIGHT_ALA),
    moveAlong(FIXO, [
      [10, 14.5],
      [19.5, 8.5],
    ]),
    moveAlong(RIGHT_ALA, [[18.5, 17]], {waitMode: 'manual', waitMs: 1500}),
    passThrough([19.5, 8.5], {passStyle: 'lofted', receive: 'immediate'}),
    moveAlong(PIVOT, [[6, 2.5]]),
    moveAlong(RIGHT_ALA, [[14.5, 11]]),
    moveAlong(LEFT_ALA, [[9.5, 18.5]]),
    moveAlong(FIXO, [[19.5, 3]]),
    passTo(RIGHT_ALA, {receive: 'immediate'}),
    shootAt([8.75, 0]),
  ],
  coachingPoint: {actionIndex: 3, center: [5.5, 18.5]},
};
