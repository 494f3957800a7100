import {toPosition, toStoredPoint} from 'src/domain/court/court';
import {
  findInitialHolder,
  findNearestPiece,
  getActingPlayers,
  getPiece,
  isBall,
  isDefendingPlayer,
} from 'src/domain/flow/pieces';
import {snapToRestart} from 'src/domain/flow/restart';
import type {Flow, Piece} from 'src/domain/flow/types';
import type {Point} from 'src/domain/geometry/point';
import {hasDefenderTrack} from './editDefence';
import {updatePieces} from './editPieces';

/** A drill's ball that is dropped this close to a player goes to that player. */
const BALL_DROP_RANGE_M = 1.5;

function movePlayer(flow: Flow, player: Piece, position: Point): Flow {
  const ballIds = flow.pieces
    .filter(piece => isBall(piece) && findInitialHolder(flow, piece) === player)
    .map(ball => ball.id);
  const destination =
    ballIds.length > 0 ? snapToRestart(flow.setPlay, position) : position;
  return updatePieces(
    flow,
    [player.id, ...ballIds],
    toStoredPoint(destination),
  );
}

function moveBall(flow: Flow, ball: Piece, position: Point): Flow {
  const receiver = findNearestPiece(
    getActingPlayers(flow),
    position,
    flow.kind === 'tactics' ? Infinity : BALL_DROP_RANGE_M,
  );
  const kicker =
    flow.setPlay === 'none' ? undefined : findInitialHolder(flow, ball);
  if (kicker && receiver) {
    // The ball stays at the restart, so the new kicker and the previous one exchange positions.
    return updatePieces(
      updatePieces(flow, [kicker.id], {x: receiver.x, y: receiver.y}),
      [receiver.id],
      {x: ball.x, y: ball.y},
    );
  }
  return updatePieces(
    flow,
    [ball.id],
    toStoredPoint(receiver ? toPosition(receiver) : position),
  );
}

/** A defender that would otherwise move away from the dropped position is pinned there. */
function moveDefender(flow: Flow, defender: Piece, position: Point): Flow {
  const wouldMove =
    flow.defenceMode === 'auto' || hasDefenderTrack(flow, defender.id);
  return updatePieces(flow, [defender.id], {
    ...toStoredPoint(position),
    pinned: defender.pinned || wouldMove,
  });
}

/** Sets a piece's starting position, in metres. A player carries the balls that it holds. */
export function movePiece(flow: Flow, pieceId: string, position: Point): Flow {
  const piece = getPiece(flow, pieceId);
  if (isBall(piece)) {
    return moveBall(flow, piece, position);
  }
  return isDefendingPlayer(flow, piece)
    ? moveDefender(flow, piece, position)
    : movePlayer(flow, piece, position);
}
