import {COURT_WIDTH_M} from 'src/domain/court/court';
import type {Formation, SetPieceShape, SetPlay} from 'src/domain/flow/types';
import {placeAttackers, placeGoalkeeper, type Coordinates} from './formations';

export type Restart = Exclude<SetPlay, 'none'>;

export const COURT_SIDES = ['left', 'right'] as const;
export type CourtSide = (typeof COURT_SIDES)[number];

export const DEFAULT_SET_PIECE_SHAPE: SetPieceShape = 'Y';

/** For a restart on the right side. The kicker comes first. */
const ATTACK_COORDINATES: Record<Restart, readonly Coordinates[]> = {
  kickin: [
    [20, 10],
    [12, 7],
    [8, 14],
    [16, 17],
  ],
  corner: [
    [19.85, 0.15],
    [18, 8],
    [7, 3.5],
    [6, 12],
  ],
};

export function getSetPlayFormation(
  restart: Restart,
  side: CourtSide,
): Formation {
  const coordinates = ATTACK_COORDINATES[restart].map(([x, y]): Coordinates => [
    side === 'right' ? x : COURT_WIDTH_M - x,
    y,
  ]);
  return {
    id: restart,
    name: restart,
    builtIn: true,
    positions: [...placeAttackers(...coordinates), placeGoalkeeper()],
  };
}
