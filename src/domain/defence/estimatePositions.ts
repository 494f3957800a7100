import {COURT_LENGTH_M, clampToCourt} from 'src/domain/court/court';
import type {Piece} from 'src/domain/flow/types';
import {sampleTrack, type Track} from 'src/domain/timeline/track';
import type {BallPhase, Timeline} from 'src/domain/timeline/types';
import {TICK_MS, TICK_S} from './constants';
import type {AttackEstimate, AttackerEstimate} from './types';

const EXTRAPOLATION_S = 0.4;

function findHolderId(
  phases: readonly BallPhase[],
  tMs: number,
): string | null {
  const phase =
    phases.filter(candidate => candidate.startMs < tMs).pop() ?? phases[0];
  if (!phase) {
    return null;
  }
  return phase.type === 'held'
    ? phase.holderId
    : (phase.action.targetId ?? phase.action.actorId);
}

function estimateAttacker(
  id: string,
  track: Track,
  tMs: number,
): AttackerEstimate {
  const current = sampleTrack(track, tMs);
  const previous = sampleTrack(track, tMs - TICK_MS);
  const velocity = {
    x: (current.x - previous.x) / TICK_S,
    y: (current.y - previous.y) / TICK_S,
  };
  const position = clampToCourt({
    x: current.x + velocity.x * EXTRAPOLATION_S,
    y: current.y + velocity.y * EXTRAPOLATION_S,
  });
  return {id, position, velocity};
}

/** Extrapolates the attack from its state at `perceivedMs`. */
export function estimatePositions(
  players: readonly Piece[],
  ballId: string,
  timeline: Timeline,
  perceivedMs: number,
): AttackEstimate {
  const holderId = findHolderId(timeline.ballPhases[ballId], perceivedMs);
  const attackers = players.flatMap(player => {
    const estimate = estimateAttacker(
      player.id,
      timeline.tracks[player.id],
      perceivedMs,
    );
    const needsMarker =
      player.type !== 'goalkeeper' ||
      player.id === holderId ||
      estimate.position.y < COURT_LENGTH_M / 2;
    return needsMarker ? [estimate] : [];
  });
  const holder = attackers.find(attacker => attacker.id === holderId);
  return {
    attackers,
    holderId,
    holderPosition:
      holder?.position ?? sampleTrack(timeline.tracks[ballId], perceivedMs),
  };
}
