import {
  ATTACKED_GOAL_CENTER,
  VIEW_RANGE_BOUNDS,
  toPosition,
  toStoredPoint,
  type ViewRange,
} from 'src/domain/court/court';
import {
  DEFAULT_DEFENCE_SETTINGS,
  createFlow,
  createPiece,
} from 'src/domain/flow/factories';
import type {
  DefenceMode,
  Flow,
  Formation,
  Piece,
  SetPieceShape,
  SetPlay,
} from 'src/domain/flow/types';
import {offsetToward} from 'src/domain/geometry/point';
import {simulateStart} from 'src/domain/simulation/simulateFlow';
import {sampleTrack} from 'src/domain/timeline/track';
import {DEFAULT_SET_PIECE_SHAPE} from './setPlays';

const ATTACKER_NUMBERS = [4, 10, 7, 9];
const DEFENDER_NUMBERS = [2, 3, 5, 6];
const DEFENDER_OFFSET_M = 2.5;

export interface TacticsFlowOptions {
  readonly title: string;
  readonly formation: Formation;
  readonly defenceMode: DefenceMode;
  /** For a restart, pass the formation from getSetPlayFormation. */
  readonly setPlay?: SetPlay;
  readonly setPieceShape?: SetPieceShape;
}

function createPieces({positions}: Formation): Piece[] {
  const outfieldPositions = positions
    .filter(({role}) => role === 'attacker')
    .map(toPosition);
  const goalkeeperPositions = positions
    .filter(({role}) => role === 'goalkeeper')
    .map(toPosition);
  return [
    ...outfieldPositions.map((position, index) =>
      createPiece('attacker', position, {
        id: `red-${index}`,
        team: 'red',
        number: ATTACKER_NUMBERS[index] ?? null,
      }),
    ),
    ...goalkeeperPositions.slice(0, 1).map(position =>
      createPiece('goalkeeper', position, {
        id: 'red-goalkeeper',
        team: 'red',
      }),
    ),
    ...outfieldPositions
      .slice(0, DEFENDER_NUMBERS.length)
      .map((position, index) =>
        createPiece(
          'defender',
          offsetToward(position, ATTACKED_GOAL_CENTER, DEFENDER_OFFSET_M),
          {
            id: `blue-${index}`,
            team: 'blue',
            number: DEFENDER_NUMBERS[index],
          },
        ),
      ),
    createPiece('goalkeeper', ATTACKED_GOAL_CENTER, {
      id: 'blue-goalkeeper',
      team: 'blue',
    }),
    createPiece('ball', toPosition(positions[0]), {id: 'ball'}),
  ];
}

/** The half view is used unless it would hide the holder or an outfield player. */
function getFormationViewRange({positions}: Formation): ViewRange {
  const isHidden = positions.some(
    (position, index) =>
      (index === 0 || position.role === 'attacker') &&
      toPosition(position).y > VIEW_RANGE_BOUNDS.half.maxY,
  );
  return isHidden ? 'full' : 'half';
}

/** Stores the automatic start of each defender, which is where it stands in manual mode. */
function storeDefenderStarts(flow: Flow): Flow {
  const {tracks} = simulateStart({...flow, defenceMode: 'auto'});
  return {
    ...flow,
    pieces: flow.pieces.map(piece => ({
      ...piece,
      ...toStoredPoint(sampleTrack(tracks[piece.id], 0)),
    })),
  };
}

export function createTacticsFlow({
  title,
  formation,
  defenceMode,
  setPlay = 'none',
  setPieceShape = DEFAULT_SET_PIECE_SHAPE,
}: TacticsFlowOptions): Flow {
  return storeDefenderStarts(
    createFlow({
      title,
      kind: 'tactics',
      defenceMode,
      setPlay,
      defenceSettings: {
        ...DEFAULT_DEFENCE_SETTINGS,
        setPieceShape: setPlay === 'none' ? null : setPieceShape,
      },
      formationId: formation.id,
      viewRange: getFormationViewRange(formation),
      pieces: createPieces(formation),
    }),
  );
}
