import {
  ATTACKED_GOAL_CENTER,
  COURT_LENGTH_M,
  COURT_WIDTH_M,
  toPosition,
} from 'src/domain/court/court';
import {
  findInitialHolder,
  findNearestPiece,
  getActingPlayers,
  isBall,
} from 'src/domain/flow/pieces';
import type {FlowContent, PieceType} from 'src/domain/flow/types';
import {findMinimum, getDistance, type Point} from 'src/domain/geometry/point';

const SPACING_M = 2.5;

/** Returns where a piece of `type` appears when the palette adds it near `center`, in metres. */
export function findFreePosition(
  flow: FlowContent,
  type: PieceType,
  center: Point,
): Point {
  const isFree = (position: Point): boolean =>
    !findNearestPiece(flow.pieces, position, SPACING_M - 0.1);
  const holders = flow.pieces
    .filter(isBall)
    .map(ball => findInitialHolder(flow, ball));
  const playerWithoutBall = getActingPlayers(flow).find(
    player => player.type !== 'goalkeeper' && !holders.includes(player),
  );
  if (type === 'ball' && playerWithoutBall) {
    return toPosition(playerWithoutBall);
  }
  const goalkeeperPosition = {x: ATTACKED_GOAL_CENTER.x, y: 1.3};
  if (
    type === 'goalkeeper' &&
    flow.viewRange !== 'center' &&
    isFree(goalkeeperPosition)
  ) {
    return goalkeeperPosition;
  }
  const gridPositions: Point[] = [];
  for (let y = SPACING_M; y < COURT_LENGTH_M; y += SPACING_M) {
    for (let x = SPACING_M; x < COURT_WIDTH_M; x += SPACING_M) {
      gridPositions.push({x, y});
    }
  }
  return (
    findMinimum(gridPositions.filter(isFree), position =>
      getDistance(position, center),
    ) ?? center
  );
}
