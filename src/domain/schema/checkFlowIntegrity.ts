import type {z} from 'zod';
import {toPosition} from 'src/domain/court/court';
import {isPassType} from 'src/domain/flow/factories';
import {
  MAX_PIECE_COUNTS,
  countPieces,
  getActingPlayers,
  isBall,
  isDefendingPlayer,
  type PieceCategory,
} from 'src/domain/flow/pieces';
import type {FlowContent, Piece} from 'src/domain/flow/types';
import {getPathLength} from 'src/domain/geometry/path';
import {MAX_PATH_LENGTH_M} from 'src/domain/limits';

type FieldPath = (string | number)[];

function reportIssue(
  context: z.RefinementCtx,
  path: FieldPath,
  message: string,
  isLimit: boolean = false,
): void {
  context.addIssue({code: 'custom', path, message, params: {isLimit}});
}

export function checkUniqueIds(
  context: z.RefinementCtx,
  listPath: FieldPath,
  ids: readonly string[],
): void {
  const seenIds = new Set<string>();
  ids.forEach((id, index) => {
    if (seenIds.has(id)) {
      reportIssue(context, [...listPath, index], `repeats the id "${id}"`);
    }
    seenIds.add(id);
  });
}

function checkReference(
  context: z.RefinementCtx,
  path: FieldPath,
  id: string | null,
  candidates: readonly Piece[],
  role: string,
): void {
  if (!candidates.some(piece => piece.id === id)) {
    reportIssue(
      context,
      path,
      `${JSON.stringify(id)} does not match any ${role} id`,
    );
  }
}

function checkPieces(flow: FlowContent, context: z.RefinementCtx): void {
  for (const [category, maxCount] of Object.entries(MAX_PIECE_COUNTS)) {
    const count = countPieces(flow.pieces, category as PieceCategory);
    if (count > maxCount) {
      reportIssue(
        context,
        ['pieces'],
        `has ${count} ${category} pieces; the maximum is ${maxCount}`,
        true,
      );
    }
  }
}

function checkActions(flow: FlowContent, context: z.RefinementCtx): void {
  const players = getActingPlayers(flow);
  const balls = flow.pieces.filter(isBall);
  flow.actions.forEach((action, index) => {
    checkReference(
      context,
      ['actions', index, 'actorId'],
      action.actorId,
      players,
      'acting player',
    );
    if (isPassType(action.type) || action.type === 'winBall') {
      checkReference(
        context,
        ['actions', index, 'targetId'],
        action.targetId,
        players,
        'acting player',
      );
    } else if (action.targetId !== null) {
      checkReference(
        context,
        ['actions', index, 'targetId'],
        action.targetId,
        flow.pieces,
        'piece',
      );
    }
    if (action.ballId !== null) {
      checkReference(
        context,
        ['actions', index, 'ballId'],
        action.ballId,
        balls,
        'ball',
      );
    }
    if (
      action.type !== 'pass' &&
      action.type !== 'winBall' &&
      action.path.length === 0
    ) {
      reportIssue(
        context,
        ['actions', index, 'path'],
        `must not be empty for type "${action.type}"`,
      );
    }
    if (getPathLength(action.path.map(toPosition)) > MAX_PATH_LENGTH_M) {
      reportIssue(
        context,
        ['actions', index, 'path'],
        `must be at most ${MAX_PATH_LENGTH_M} m long`,
        true,
      );
    }
  });
}

function checkDefence(flow: FlowContent, context: z.RefinementCtx): void {
  const {marks} = flow.defenceSettings;
  const attackers = getActingPlayers(flow);
  const defenders = flow.pieces.filter(piece => isDefendingPlayer(flow, piece));
  marks.forEach((mark, index) => {
    checkReference(
      context,
      ['defenceSettings', 'marks', index, 'defenderId'],
      mark.defenderId,
      defenders,
      'defender',
    );
    checkReference(
      context,
      ['defenceSettings', 'marks', index, 'attackerId'],
      mark.attackerId,
      attackers,
      'attacker',
    );
  });
  flow.defenderTracks.forEach((track, index) => {
    checkReference(
      context,
      ['defenderTracks', index, 'pieceId'],
      track.pieceId,
      defenders,
      'defender',
    );
  });
  checkUniqueIds(
    context,
    ['defenceSettings', 'marks'],
    marks.map(mark => mark.defenderId),
  );
  checkUniqueIds(
    context,
    ['defenderTracks'],
    flow.defenderTracks.map(track => track.pieceId),
  );
}

function checkAnnotations(flow: FlowContent, context: z.RefinementCtx): void {
  const maxActionIndex = Math.max(0, flow.actions.length - 1);
  flow.annotations.forEach(({actionIndex}, index) => {
    if (actionIndex > maxActionIndex) {
      reportIssue(
        context,
        ['annotations', index, 'actionIndex'],
        `${actionIndex} exceeds the last action index ${maxActionIndex}`,
      );
    }
  });
}

/** Checks the references and limits that involve more than one field. */
export function checkFlowIntegrity(
  flow: FlowContent,
  context: z.RefinementCtx,
): void {
  checkPieces(flow, context);
  checkActions(flow, context);
  checkDefence(flow, context);
  checkAnnotations(flow, context);
}
