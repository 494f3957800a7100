import {toViewPoint, type CourtLayout} from 'src/domain/court/layout';
import {
  getPieceCategory,
  getVisiblePieces,
  isBall,
  isDefendingPlayer,
} from 'src/domain/flow/pieces';
import type {
  FlowContent,
  Piece,
  PieceType,
  TeamColor,
} from 'src/domain/flow/types';
import type {Point} from 'src/domain/geometry/point';
import {evaluateSeries, type Series} from 'src/domain/geometry/series';
import type {Simulation} from 'src/domain/simulation/simulateFlow';
import {sampleTrack, type Track} from 'src/domain/timeline/track';
import type {TeamChange} from 'src/domain/timeline/types';
import {buildBallHeightSeries, buildBallOffsetTracks} from './ballMotion';

const LOFT_LIFT_RADII = 1.6;
const LOFT_SCALE_GAIN = 0.8;

/** Everything that determines how a piece is drawn. */
export interface PieceAppearance extends Pick<
  Piece,
  'team' | 'name' | 'number' | 'pinned' | 'rotationDegrees'
> {
  readonly type: PieceType | 'ballShadow';
}

/** Holds only numbers, so a worklet can capture it. */
export interface SpriteMotion {
  readonly track: Track;
  /** In piece radii. */
  readonly offsetTrack?: Track;
  /** From 0 on the floor to 1 at the top of a lofted pass. */
  readonly heightSeries?: Series;
  /** Either 0 or 1. */
  readonly opacitySeries?: Series;
}

/** One appearance of a piece. A player who changes colour has one sprite for each colour. */
export interface Sprite {
  readonly key: string;
  readonly pieceId: string;
  readonly appearance: PieceAppearance;
  readonly motion: SpriteMotion;
}

/** The centre of a sprite in view coordinates. */
export interface SpritePose extends Point {
  readonly scale: number;
  readonly opacity: number;
}

export function getSpritePose(
  motion: SpriteMotion,
  layout: CourtLayout,
  tMs: number,
): SpritePose {
  'worklet';
  const center = toViewPoint(layout, sampleTrack(motion.track, tMs));
  const offset = motion.offsetTrack
    ? sampleTrack(motion.offsetTrack, tMs)
    : {x: 0, y: 0};
  const height = motion.heightSeries
    ? evaluateSeries(motion.heightSeries, tMs)
    : 0;
  return {
    x: center.x + offset.x * layout.pieceRadius,
    y: center.y + (offset.y - height * LOFT_LIFT_RADII) * layout.pieceRadius,
    scale: 1 + height * LOFT_SCALE_GAIN,
    opacity: motion.opacitySeries
      ? evaluateSeries(motion.opacitySeries, tMs)
      : 1,
  };
}

export function getAppearance({
  type,
  team,
  name,
  number,
  pinned,
  rotationDegrees,
}: Piece): PieceAppearance {
  return {type, team, name, number, pinned, rotationDegrees};
}

function buildOpacitySeries(
  piece: Piece,
  team: TeamColor | null,
  changes: readonly TeamChange[],
): Series {
  const inputs = [0];
  const outputs = [Number(piece.team === team)];
  for (const change of changes) {
    inputs.push(change.tMs, change.tMs);
    outputs.push(outputs[outputs.length - 1], Number(change.team === team));
  }
  return {inputs, outputs};
}

function buildTeamSprites(
  piece: Piece,
  {timeline, tracks}: Simulation,
): Sprite[] {
  const changes = timeline.teamChanges.filter(
    change => change.pieceId === piece.id,
  );
  const teams = [
    ...new Set([piece.team, ...changes.map(change => change.team)]),
  ];
  return teams.map((team, index) => ({
    key: `${index}:${piece.id}`,
    pieceId: piece.id,
    appearance: {...getAppearance(piece), team},
    motion: {
      track: tracks[piece.id],
      opacitySeries:
        changes.length > 0
          ? buildOpacitySeries(piece, team, changes)
          : undefined,
    },
  }));
}

function buildBallSprites(
  ball: Piece,
  {timeline, tracks}: Simulation,
  offsetTrack: Track,
): Sprite[] {
  const sprite = {
    key: `0:${ball.id}`,
    pieceId: ball.id,
    appearance: getAppearance(ball),
    motion: {track: tracks[ball.id], offsetTrack},
  };
  const heightSeries = buildBallHeightSeries(timeline.ballPhases[ball.id]);
  if (!heightSeries) {
    return [sprite];
  }
  return [
    {
      ...sprite,
      key: `shadow:${ball.id}`,
      appearance: {...sprite.appearance, type: 'ballShadow'},
    },
    {...sprite, motion: {...sprite.motion, heightSeries}},
  ];
}

function getLayerIndex(flow: FlowContent, piece: Piece): number {
  return {
    equipment: 0,
    player: isDefendingPlayer(flow, piece) ? 1 : 2,
    ball: 3,
  }[getPieceCategory(piece.type)];
}

/** Returns the sprites in drawing order. */
export function buildSprites(
  flow: FlowContent,
  simulation: Simulation,
): Sprite[] {
  const offsetTracks = buildBallOffsetTracks(simulation.timeline);
  return getVisiblePieces(flow)
    .sort(
      (first, second) =>
        getLayerIndex(flow, first) - getLayerIndex(flow, second),
    )
    .flatMap(piece =>
      isBall(piece)
        ? buildBallSprites(piece, simulation, offsetTracks[piece.id])
        : buildTeamSprites(piece, simulation),
    );
}
