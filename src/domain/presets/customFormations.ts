import {toPosition} from 'src/domain/court/court';
import {createId} from 'src/domain/createId';
import {
  findNearestPiece,
  getActingPlayers,
  isBall,
} from 'src/domain/flow/pieces';
import type {
  FlowContent,
  Formation,
  FormationPosition,
} from 'src/domain/flow/types';
import {normalizeSearchText} from 'src/domain/text';

/**
 * Returns the starting positions of the attacking side, with the ball holder at index 0. A loose ball
 * goes to the nearest player. A drill has no attacking side, so its result is empty.
 */
export function extractFormationPositions(
  flow: FlowContent,
): FormationPosition[] {
  const players = flow.kind === 'tactics' ? getActingPlayers(flow) : [];
  const ball = flow.pieces.find(isBall);
  const holder = ball && findNearestPiece(players, toPosition(ball));
  const orderedPlayers = holder
    ? [holder, ...players.filter(player => player !== holder)]
    : players;
  return orderedPlayers.map(({type, x, y}) => ({
    role: type === 'goalkeeper' ? 'goalkeeper' : 'attacker',
    x,
    y,
  }));
}

export function createCustomFormation(
  name: string,
  positions: readonly FormationPosition[],
): Formation {
  return {id: createId(), name, builtIn: false, positions};
}

/** Compares names as search does, ignoring case, accents and full-width forms. */
export function hasFormationNamed(
  formations: readonly Formation[],
  name: string,
): boolean {
  return formations.some(
    formation =>
      normalizeSearchText(formation.name) === normalizeSearchText(name),
  );
}
