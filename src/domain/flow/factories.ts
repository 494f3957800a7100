import {toStoredPoint} from 'src/domain/court/court';
import {createId} from 'src/domain/createId';
import type {Point} from 'src/domain/geometry/point';
import type {
  ActionType,
  DefenceSettings,
  Flow,
  FlowAction,
  Piece,
  PieceType,
} from './types';

export const DEFAULT_DEFENCE_SETTINGS: DefenceSettings = {
  approach: 'half',
  cover: 50,
  gkDepth: 40,
  speed: 1,
  reactionS: 0.2,
  setPieceShape: null,
  marks: [],
};

export function isPassType(type: ActionType): boolean {
  return type === 'pass' || type === 'throughPass';
}

/** `position` is in metres. */
export function createPiece(
  type: PieceType,
  position: Point,
  fields: Partial<Piece> = {},
): Piece {
  return {
    id: createId(),
    type,
    team: null,
    pinned: false,
    memberId: null,
    name: null,
    number: null,
    rotationDegrees: 0,
    ...toStoredPoint(position),
    ...fields,
  };
}

export function createAction(
  type: ActionType,
  actorId: string,
  fields: Partial<FlowAction> = {},
): FlowAction {
  return {
    id: createId(),
    type,
    actorId,
    targetId: null,
    ballId: null,
    path: [],
    receive: isPassType(type) ? 'stop' : null,
    passStyle: 'driven',
    waitMs: 0,
    waitMode: 'auto',
    winMode: type === 'winBall' ? 'colour' : null,
    swapScope: 'team',
    isBlock: false,
    ...fields,
  };
}

export function createFlow(
  fields: Pick<Flow, 'title' | 'kind'> & Partial<Flow>,
): Flow {
  const timestamp = Date.now();
  return {
    id: createId(),
    folderId: null,
    tags: [],
    pinned: false,
    received: false,
    formationId: null,
    setPlay: 'none',
    defenceMode: fields.kind === 'tactics' ? 'auto' : 'none',
    ballTimingMode: 'sequential',
    viewRange: 'half',
    gridOn: false,
    createdAt: timestamp,
    updatedAt: timestamp,
    pieces: [],
    actions: [],
    defenceSettings: DEFAULT_DEFENCE_SETTINGS,
    defenderTracks: [],
    annotations: [],
    ...fields,
  };
}
