import type {FlowAction, TeamColor} from 'src/domain/flow/types';
import type {Path} from 'src/domain/geometry/path';
import type {Track} from './track';

/** A playable action with its computed times. Routes are in metres. */
export interface TimedAction {
  readonly action: FlowAction;
  readonly computedStartMs: number;
  readonly computedEndMs: number;
  /** When the first piece moves. A through pass's receiver leaves before an automatic wait ends. */
  readonly motionStartMs: number;
  /** The route of the ball for a kick or a winBall, and of the actor for a run or dribble. */
  readonly route: Path;
  /** The straight run that takes a through pass's receiver to the ball. */
  readonly receiverRoute: Path | null;
  /** Null for a run without the ball. */
  readonly ballId: string | null;
}

/** A ball is held from `startMs` until its next phase starts. */
export interface HeldPhase {
  readonly type: 'held';
  readonly startMs: number;
  readonly holderId: string;
}

/** A ball travels along `route` until `endMs`, then rests until its next phase starts. */
export interface FlightPhase {
  readonly type: 'flight';
  readonly startMs: number;
  readonly endMs: number;
  readonly route: Path;
  readonly action: FlowAction;
}

export type BallPhase = HeldPhase | FlightPhase;

export interface TeamChange {
  readonly tMs: number;
  readonly pieceId: string;
  readonly team: TeamColor | null;
}

export type InvalidActionReason =
  | 'actorHasNoBall'
  | 'passToSelf'
  | 'targetHasNoBall'
  | 'targetIsTeammate'
  | 'outOfRange';

export interface InvalidAction {
  readonly actionIndex: number;
  readonly reason: InvalidActionReason;
}

export interface Timeline {
  /** The actions before the first invalid one, in list order. */
  readonly actions: readonly TimedAction[];
  readonly invalidAction: InvalidAction | null;
  /** The latest computedEndMs. */
  readonly durationMs: number;
  /** Keyed by piece id. Defending players stand at their stored positions. */
  readonly tracks: Readonly<Record<string, Track>>;
  /** Keyed by ball id, in time order. A ball rests at its stored position before its first phase. */
  readonly ballPhases: Readonly<Record<string, readonly BallPhase[]>>;
  readonly teamChanges: readonly TeamChange[];
}
