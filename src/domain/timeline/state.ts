import {toPosition} from 'src/domain/court/court';
import {findInitialHolder, isBall} from 'src/domain/flow/pieces';
import type {FlowContent} from 'src/domain/flow/types';
import {createTrack, type Track} from './track';
import type {BallPhase, TeamChange} from './types';

/** The accumulator of computeTimeline, mutated by each action in list order. */
export interface TimelineState {
  readonly flow: FlowContent;
  readonly tracks: Record<string, Track>;
  readonly ballPhases: Record<string, BallPhase[]>;
  readonly teamChanges: TeamChange[];
  /** Keyed by ball id: the end of that ball's last action plus its receive delay. */
  readonly ballReadyMs: Map<string, number>;
  /** Keyed by player id: when that player last kicked or received a ball. */
  readonly lastTouchMs: Map<string, number>;
  /** The end of the previous ball action in the list plus its receive delay. */
  referenceMs: number;
}

export function createTimelineState(flow: FlowContent): TimelineState {
  const ballPhases = flow.pieces
    .filter(isBall)
    .map((ball): [string, BallPhase[]] => {
      const holder = findInitialHolder(flow, ball);
      return [
        ball.id,
        holder ? [{type: 'held', startMs: 0, holderId: holder.id}] : [],
      ];
    });
  return {
    flow,
    tracks: Object.fromEntries(
      flow.pieces.map(piece => [piece.id, createTrack(toPosition(piece))]),
    ),
    ballPhases: Object.fromEntries(ballPhases),
    teamChanges: [],
    ballReadyMs: new Map(),
    lastTouchMs: new Map(),
    referenceMs: 0,
  };
}

export function recordTouch(
  state: TimelineState,
  playerId: string,
  tMs: number,
): void {
  state.lastTouchMs.set(
    playerId,
    Math.max(tMs, state.lastTouchMs.get(playerId) ?? 0),
  );
}

export function giveBall(
  state: TimelineState,
  ballId: string,
  holderId: string,
  startMs: number,
): void {
  state.ballPhases[ballId].push({type: 'held', startMs, holderId});
  state.ballReadyMs.set(ballId, startMs);
  recordTouch(state, holderId, startMs);
}
