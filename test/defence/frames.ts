import {TICK_MS} from 'src/domain/defence/constants';
import {updateDefenceSettings} from 'src/domain/editor/editDefence';
import {getActingPlayers} from 'src/domain/flow/pieces';
import type {DefenceSettings, FlowContent} from 'src/domain/flow/types';
import {getDistance, type Point} from 'src/domain/geometry/point';
import {
  simulateFlow,
  type Simulation,
} from 'src/domain/simulation/simulateFlow';
import {sampleTrack} from 'src/domain/timeline/track';

export interface DefenderFrame {
  readonly position: Point;
  readonly markId: string | null;
  readonly markPosition: Point | null;
}

/** One tick of a flow that has the pieces of createTacticsFlow. */
export interface Frame {
  readonly tMs: number;
  readonly ballPosition: Point;
  readonly goalkeeperPosition: Point;
  readonly attackerPositions: readonly Point[];
  readonly defenders: readonly DefenderFrame[];
  /** Null while the ball is in flight. */
  readonly holderId: string | null;
  /** The time since `holderId` received the ball, or 0 while the ball is in flight. */
  readonly heldMs: number;
  /** True until the kick of a kick-in or corner. */
  readonly isBeforeRestart: boolean;
}

export function getPosition(
  simulation: Simulation,
  pieceId: string,
  tMs: number = Infinity,
): Point {
  return sampleTrack(simulation.tracks[pieceId], tMs);
}

export function listTickTimesMs({durationMs}: Simulation): number[] {
  return Array.from(
    {length: Math.ceil(durationMs / TICK_MS) + 1},
    (_, index) => index * TICK_MS,
  );
}

function createFrame(
  flow: FlowContent,
  simulation: Simulation,
  tMs: number,
): Frame {
  const samplePiece = (id: string): Point => getPosition(simulation, id, tMs);
  const phase = simulation.timeline.ballPhases.ball
    .filter(({startMs}) => startMs <= tMs)
    .pop();
  const kick = simulation.timeline.actions.find(({ballId}) => ballId !== null);
  return {
    tMs,
    ballPosition: samplePiece('ball'),
    goalkeeperPosition: samplePiece('blue-goalkeeper'),
    attackerPositions: getActingPlayers(flow).map(({id}) => samplePiece(id)),
    defenders: Object.entries(simulation.marks).map(([id, markIds]) => {
      const markId = markIds[tMs / TICK_MS];
      return {
        position: samplePiece(id),
        markId,
        markPosition: markId ? samplePiece(markId) : null,
      };
    }),
    holderId: phase?.type === 'held' ? phase.holderId : null,
    heldMs: phase?.type === 'held' ? tMs - phase.startMs : 0,
    isBeforeRestart:
      flow.setPlay !== 'none' && tMs <= (kick?.computedStartMs ?? Infinity),
  };
}

/** Simulates `flow` and returns the ticks before any shot. */
export function listFrames(flow: FlowContent): Frame[] {
  const simulation = simulateFlow(flow);
  const shot = simulation.timeline.actions.find(
    ({action}) => action.type === 'shot',
  );
  return listTickTimesMs(simulation)
    .filter(tMs => tMs < (shot?.computedStartMs ?? Infinity))
    .map(tMs => createFrame(flow, simulation, tMs));
}

export const OUTFIELDER_IDS = ['blue-0', 'blue-1', 'blue-2', 'blue-3'];

export function listOutfielderPositions(
  simulation: Simulation,
  tMs?: number,
): Point[] {
  return OUTFIELDER_IDS.map(id => getPosition(simulation, id, tMs));
}

/** Returns the smallest distance between two pieces on any tick. */
export function getMinDistance(
  simulation: Simulation,
  firstId: string,
  secondId: string,
): number {
  return Math.min(
    ...listTickTimesMs(simulation).map(tMs =>
      getDistance(
        getPosition(simulation, firstId, tMs),
        getPosition(simulation, secondId, tMs),
      ),
    ),
  );
}

export function simulateWith(
  flow: FlowContent,
  settings: Partial<DefenceSettings>,
): Simulation {
  return simulateFlow(updateDefenceSettings(flow, settings));
}
