import type {Point} from 'src/domain/geometry/point';

/** An attacker as the defenders perceive it. */
export interface AttackerEstimate {
  readonly id: string;
  readonly position: Point;
  readonly velocity: Point;
}

export interface AttackEstimate {
  /** The attackers that need a marker. */
  readonly attackers: readonly AttackerEstimate[];
  /** The holder, or the receiver of a pass in flight. */
  readonly holderId: string | null;
  readonly holderPosition: Point;
}

/** The mutable state of an automatic outfield defender. */
export interface Defender {
  readonly id: string;
  position: Point;
  velocity: Point;
  target: Point;
  markId: string | null;
  markChangedMs: number;
}
