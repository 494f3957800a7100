import type {Piece, TeamColor} from 'src/domain/flow/types';
import type {Timeline} from './types';

export interface Possession {
  readonly ballId: string;
  readonly holderId: string;
}

/** Returns the balls that are held after the last action, longest held first. */
export function listPossessions({
  ballPhases,
}: Pick<Timeline, 'ballPhases'>): Possession[] {
  return Object.entries(ballPhases)
    .flatMap(([ballId, phases]) => {
      const phase = phases[phases.length - 1];
      return phase?.type === 'held'
        ? [{ballId, holderId: phase.holderId, startMs: phase.startMs}]
        : [];
    })
    .sort((first, second) => first.startMs - second.startMs)
    .map(({ballId, holderId}) => ({ballId, holderId}));
}

/** Returns `preferredBallId` if `playerId` holds it after the last action, else the player's first ball. */
export function findHeldBallId(
  timeline: Pick<Timeline, 'ballPhases'>,
  playerId: string | null,
  preferredBallId: string | null = null,
): string | null {
  const possessions = listPossessions(timeline).filter(
    ({holderId}) => holderId === playerId,
  );
  return (
    (
      possessions.find(({ballId}) => ballId === preferredBallId) ??
      possessions[0]
    )?.ballId ?? null
  );
}

export function getTeamAt(
  {teamChanges}: Pick<Timeline, 'teamChanges'>,
  piece: Piece,
  tMs: number,
): TeamColor | null {
  const changes = teamChanges.filter(
    change => change.pieceId === piece.id && change.tMs <= tMs,
  );
  return changes.length > 0 ? changes[changes.length - 1].team : piece.team;
}
