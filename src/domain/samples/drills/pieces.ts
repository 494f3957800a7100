import {createPiece} from 'src/domain/flow/factories';
import type {Piece, PieceType, TeamColor} from 'src/domain/flow/types';
import type {Coordinates} from 'src/domain/presets/formations';

/** The piece's id is its team and number, such as "blue-5". */
export function placePlayer(
  team: TeamColor,
  number: number,
  [x, y]: Coordinates,
): Piece {
  return createPiece(
    'attacker',
    {x, y},
    {id: `${team}-${number}`, team, number},
  );
}

/** For the only piece of its type in a drill. Its id is `type`. */
export function placePiece(type: PieceType, [x, y]: Coordinates): Piece {
  return createPiece(type, {x, y}, {id: type});
}

/** The ids are `type` and a position in the list from 1, such as "ball-2". */
export function placePieces(
  type: PieceType,
  ...coordinates: Coordinates[]
): Piece[] {
  return coordinates.map(([x, y], index) =>
    createPiece(type, {x, y}, {id: `${type}-${index + 1}`}),
  );
}
