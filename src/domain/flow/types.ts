import type {ViewRange} from 'src/domain/court/court';
import type {Path} from 'src/domain/geometry/path';
import type {Point} from 'src/domain/geometry/point';
import type {LibraryItem} from 'src/domain/library/types';

export const FLOW_KINDS = ['tactics', 'practice'] as const;
export const SET_PLAYS = ['none', 'kickin', 'corner'] as const;
export const DEFENCE_MODES = ['auto', 'manual', 'none'] as const;
export const BALL_TIMING_MODES = ['sequential', 'concurrent'] as const;
export const PLAYER_TYPES = [
  'attacker',
  'defender',
  'goalkeeper',
  'free',
] as const;
const EQUIPMENT_TYPES = ['marker', 'cone', 'miniGoal', 'ladder'] as const;
export const PIECE_TYPES = [
  ...PLAYER_TYPES,
  'ball',
  ...EQUIPMENT_TYPES,
] as const;
export const TEAM_COLORS = ['red', 'blue', 'yellow'] as const;
export const ACTION_TYPES = [
  'pass',
  'shot',
  'run',
  'dribble',
  'throughPass',
  'winBall',
] as const;
export const RECEIVE_STYLES = ['immediate', 'stop', 'hold'] as const;
export const PASS_STYLES = ['driven', 'soft', 'lofted'] as const;
export const WAIT_MODES = ['auto', 'manual'] as const;
export const WIN_MODES = ['colour', 'colourAndPosition', 'position'] as const;
export const SWAP_SCOPES = ['team', 'pair'] as const;
export const APPROACHES = ['full', 'front', 'half', 'own'] as const;
export const SET_PIECE_SHAPES = ['Y', 'box', 'diamond'] as const;
export const ANNOTATION_TOOLS = [
  'pen',
  'arrow',
  'shape',
  'symbol',
  'distance',
  'text',
] as const;

export type FlowKind = (typeof FLOW_KINDS)[number];
export type SetPlay = (typeof SET_PLAYS)[number];
export type DefenceMode = (typeof DEFENCE_MODES)[number];
export type BallTimingMode = (typeof BALL_TIMING_MODES)[number];
export type PieceType = (typeof PIECE_TYPES)[number];
export type TeamColor = (typeof TEAM_COLORS)[number];
export type ActionType = (typeof ACTION_TYPES)[number];
export type ReceiveStyle = (typeof RECEIVE_STYLES)[number];
export type PassStyle = (typeof PASS_STYLES)[number];
export type WaitMode = (typeof WAIT_MODES)[number];
export type WinMode = (typeof WIN_MODES)[number];
export type SwapScope = (typeof SWAP_SCOPES)[number];
export type Approach = (typeof APPROACHES)[number];
export type SetPieceShape = (typeof SET_PIECE_SHAPES)[number];
export type AnnotationTool = (typeof ANNOTATION_TOOLS)[number];

// Every coordinate in this file is normalised to 0–1. The ids of pieces, actions and annotations are
// unique within their flow, and array order replaces a stored index.

export interface Piece extends Point {
  readonly id: string;
  readonly type: PieceType;
  readonly team: TeamColor | null;
  readonly pinned: boolean;
  /** While set, `name` and `number` are kept equal to the member's. */
  readonly memberId: string | null;
  readonly name: string | null;
  readonly number: number | null;
  readonly rotationDegrees: number;
}

export interface FlowAction {
  readonly id: string;
  readonly type: ActionType;
  readonly actorId: string;
  /** The receiver of a pass or through pass, or the holder who loses the ball in a winBall. */
  readonly targetId: string | null;
  /** Selects among several balls of one holder; null means the holder's first ball. */
  readonly ballId: string | null;
  readonly path: Path;
  readonly receive: ReceiveStyle | null;
  readonly passStyle: PassStyle;
  readonly waitMs: number;
  readonly waitMode: WaitMode;
  readonly winMode: WinMode | null;
  readonly swapScope: SwapScope;
  readonly isBlock: boolean;
}

export interface Mark {
  readonly defenderId: string;
  readonly attackerId: string;
}

export interface DefenceSettings {
  readonly approach: Approach;
  readonly cover: number;
  readonly gkDepth: number;
  readonly speed: number;
  readonly reactionS: number;
  readonly setPieceShape: SetPieceShape | null;
  readonly marks: readonly Mark[];
}

export interface Keyframe extends Point {
  readonly tMs: number;
}

export interface DefenderTrack {
  readonly pieceId: string;
  readonly keyframes: readonly Keyframe[];
}

export interface Annotation {
  readonly id: string;
  readonly actionIndex: number;
  readonly tool: AnnotationTool;
  readonly points: Path;
  /** The content of a text annotation, or the variant name of a shape or symbol. */
  readonly text: string | null;
  readonly color: string;
  readonly size: number;
}

/** The part of a flow that a share file carries and that determines what the court shows. */
export interface FlowContent {
  readonly kind: FlowKind;
  readonly setPlay: SetPlay;
  readonly defenceMode: DefenceMode;
  readonly ballTimingMode: BallTimingMode;
  readonly viewRange: ViewRange;
  readonly gridOn: boolean;
  readonly pieces: readonly Piece[];
  readonly actions: readonly FlowAction[];
  readonly defenceSettings: DefenceSettings;
  readonly defenderTracks: readonly DefenderTrack[];
  readonly annotations: readonly Annotation[];
}

export interface Flow extends LibraryItem, FlowContent {
  readonly formationId: string | null;
  /** Milliseconds since the Unix epoch. */
  readonly createdAt: number;
}

export const FORMATION_ROLES = ['attacker', 'goalkeeper'] as const;

export interface FormationPosition extends Point {
  readonly role: (typeof FORMATION_ROLES)[number];
}

export interface Formation {
  readonly id: string;
  readonly name: string;
  readonly builtIn: boolean;
  /** The player at index 0 starts with the ball. */
  readonly positions: readonly FormationPosition[];
}
