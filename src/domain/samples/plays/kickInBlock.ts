import {moveAlong, passTo, shootAt} from 'src/domain/editor/script';
import {getSetPlayFormation} from 'src/domain/presets/setPlays';
import type {PlayDefinition} from 'src/domain/samples/types';

const BLOCKER = 'red-1';
const DECOY = 'red-2';
const SHOOTER = 'red-3';

/** The shooter curls round a block on the top defender of the diamond. */
export const KICK_IN_BLOCK: PlayDefinition = {
  kind: 'tactics',
  formation: getSetPlayFormation('kickin', 'right'),
  approach: 'half',
  setPlay: 'kickin',
  setPieceShape: 'diamond',
  steps: [
    moveAlong(SHOOTER, [
      [10, 15],
      [7.8, 12.3],
      [8.8, 10],
      [10.5, 10],
    ]),
    moveAlong(DECOY, [
      [4.5, 9],
      [7, 2.5],
    ]),
    moveAlong(BLOCKER, [[10.3, 11.8]], {
      isBlock: true,
      waitMode: 'manual',
      waitMs: 1300,
    }),
    passTo(SHOOTER, {receive: 'immediate'}),
    shootAt([8.75, 0]),
  ],
  coachingPoint: {actionIndex: 3, center: [5, 18.5]},
};
