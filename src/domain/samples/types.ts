import type {ViewRange} from 'src/domain/court/court';
import type {ScriptStep} from 'src/domain/editor/script';
import type {
  Approach,
  BallTimingMode,
  Formation,
  Piece,
  SetPieceShape,
  SetPlay,
} from 'src/domain/flow/types';
import type {Coordinates} from 'src/domain/presets/formations';

// Coordinates in the definitions are in metres.

interface SampleScript {
  readonly steps: readonly ScriptStep[];
  /** The action that shows the coaching point, and the centre of its text. */
  readonly coachingPoint: {
    readonly actionIndex: number;
    readonly center: Coordinates;
  };
}

export interface DrillDefinition extends SampleScript {
  readonly kind: 'practice';
  readonly viewRange: ViewRange;
  readonly ballTimingMode?: BallTimingMode;
  readonly pieces: readonly Piece[];
}

export interface PlayDefinition extends SampleScript {
  readonly kind: 'tactics';
  readonly formation: Formation;
  readonly approach: Approach;
  readonly setPlay?: SetPlay;
  readonly setPieceShape?: SetPieceShape;
}

export type SampleDefinition = DrillDefinition | PlayDefinition;

/** The translated texts that a sample's flow stores. */
export interface SampleTexts {
  readonly title: string;
  readonly coachingPoint: string;
}
