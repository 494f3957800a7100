import {moveAlong, passTo, shootAt} from 'src/domain/editor/script';
import {getSetPlayFormation} from 'src/domain/presets/setPlays';
import type {PlayDefinition} from 'src/domain/samples/types';

const DECOY = 'red-1';
const BLOCKER = 'red-2';
const SHOOTER = 'red-3';

/** A block holds the last defender while the ball is in the air. */
export const CORNER_VOLLEY: PlayDefinition = {
  kind: 'tactics',
  formation: getSetPlayFormation('corner', 'right'),
  approach: 'half',
  setPlay: 'corner',
  setPieceShape: 'Y',
  steps: [
    moveAlong(DECOY, [[19, 4.5]]),
    moveAlong(SHOOTER, [
      [3.5, 11.5],
      [4.5, 9],
    ]),
    moveAlong(
      BLOCKER,
      [
        [6.5, 5.5],
        [8.5, 7.3],
      ],
      {isBlock: true, waitMode: 'manual', waitMs: 500},
    ),
    passTo(SHOOTER, {
      passStyle: 'lofted',
      receive: 'immediate',
      waitMode: 'manual',
      waitMs: 1000,
    }),
    shootAt([8.75, 0]),
  ],
  coachingPoint: {actionIndex: 3, center: [10, 14.5]},
};
