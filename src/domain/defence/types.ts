import type {DefenceSettings} from 'src/domain/flow/types';
import type {Point} from 'src/domain/geometry/point';
import type {Track} from 'src/domain/timeline/track';
import type {BallPhase} from 'src/domain/timeline/types';

/** A player whose whole track is known before the defence is simulated. */
export interface ScriptedPlayer {
  readonly id: string;
  readonly isGoalkeeper: boolean;
  readonly track: Track;
}

export interface ScriptedDefender extends ScriptedPlayer {
  /** False for a defender that stands at its stored position. */
  readonly isRecorded: boolean;
}

/** A run with isBlock set. */
export interface Block {
  /** An index in DefenceContext.attackers. */
  readonly blockerIndex: number;
  readonly startMs: number;
  readonly endMs: number;
  readonly endPosition: Point;
}

/** The inputs that stay constant during a simulation. */
export interface DefenceContext {
  readonly settings: DefenceSettings;
  readonly attackers: readonly ScriptedPlayer[];
  readonly blocks: readonly Block[];
  readonly scriptedDefenders: readonly ScriptedDefender[];
  /** The automatic goalkeeper. */
  readonly goalkeeperId: string | null;
  readonly ballTrack: Track;
  readonly ballPhases: readonly BallPhase[];
  readonly ballPhaseStartsMs: readonly number[];
  readonly reactionMs: number;
  /** Outfield defenders stand still until this time: the kick of a restart, or 0, plus reactionMs. */
  readonly releaseMs: number;
  /** Infinity if the ball is never shot. */
  readonly shotMs: number;
}

/** A player that automatic defenders keep clear of. The velocity is in metres per second. */
export interface Obstacle {
  readonly position: Point;
  readonly velocity: Point;
  /** True if the player also keeps clear of others. */
  readonly canYield: boolean;
}

export interface ScriptedObstacle extends Obstacle {
  readonly track: Track;
  /** The last time for which `position` and `velocity` are correct. */
  readonly validUntilMs: number;
}

/** An attacker as the defenders perceive it. */
export interface AttackerEstimate {
  /** The index in DefenceContext.attackers. */
  readonly index: number;
  readonly position: Point;
  /** Movement away from the goal is not extrapolated, so that a feint does not draw a defender out. */
  readonly goalDistance: number;
  /** Lower than `goalDistance` during a run toward the goal. */
  readonly anticipatedGoalDistance: number;
  /** The absolute speed toward or away from the goal. */
  readonly radialSpeedMps: number;
  /** The point to which a defender's distance is measured when marks are assigned. */
  readonly markingPoint: Point;
  readonly needsMarker: boolean;
  /** The last perceived time for which the estimate is correct, unless the holder changes. */
  readonly validUntilMs: number;
}

export interface AttackEstimate {
  readonly attackers: readonly AttackerEstimate[];
  /** The holder, or the receiver of a pass in flight. Null while the ball is loose. */
  readonly holder: AttackerEstimate | null;
  /** The position of `holder`, or of the loose ball. */
  readonly ballPosition: Point;
  /** The pinned and recorded outfield defenders, at the time to which the attack is extrapolated. */
  readonly scriptedDefenderPositions: readonly Point[];
  /** As in AttackerEstimate, for all players. */
  readonly validUntilMs: number;
}

/** The mutable state of an automatic outfield defender. */
export interface Defender extends Obstacle {
  readonly id: string;
  position: Point;
  velocity: Point;
  /** True after two consecutive ticks of negligible speed. One alone can be a change of direction. */
  isAtRest: boolean;
  target: Point;
  /** How often the defender has turned back since `target` was computed. */
  reversalCount: number;
  /** An index in DefenceContext.attackers. */
  markIndex: number | null;
  /** Until this time, the defender leaves its mark only for an unmarked holder. */
  markLockedUntilMs: number;
  /** Keyed by attacker index: when the defender last stopped marking that attacker. */
  readonly markEndTimesMs: Map<number, number>;
}

/** The interval in which a block keeps a defender from moving. */
export interface Hold {
  readonly defenderId: string;
  readonly startMs: number;
  readonly endMs: number;
}

/** The accumulator of simulateDefence, mutated by each tick. */
export interface DefenceState {
  readonly context: DefenceContext;
  readonly defenders: readonly Defender[];
  readonly attackerObstacles: ScriptedObstacle[];
  readonly scriptedDefenderObstacles: ScriptedObstacle[];
  readonly holds: Hold[];
  attack: AttackEstimate;
  goalkeeperPosition: Point;
}
