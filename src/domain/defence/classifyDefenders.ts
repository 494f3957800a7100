import {toPosition} from 'src/domain/court/court';
import {isDefendingPlayer} from 'src/domain/flow/pieces';
import type {FlowContent, Keyframe, Piece} from 'src/domain/flow/types';
import {createTrack, type Track} from 'src/domain/timeline/track';
import type {ScriptedDefender} from './types';

export interface DefenderGroups {
  readonly automaticOutfielders: readonly Piece[];
  readonly automaticGoalkeeper: Piece | undefined;
  readonly scriptedDefenders: readonly ScriptedDefender[];
}

function getKeyframes(flow: FlowContent, piece: Piece): readonly Keyframe[] {
  const track = flow.defenderTracks.find(({pieceId}) => pieceId === piece.id);
  return track?.keyframes ?? [];
}

function convertKeyframes(keyframes: readonly Keyframe[]): Track {
  const positions = keyframes.map(toPosition);
  return {
    timesMs: keyframes.map(({tMs}) => tMs),
    xs: positions.map(({x}) => x),
    ys: positions.map(({y}) => y),
  };
}

function createScriptedDefender(
  flow: FlowContent,
  piece: Piece,
): ScriptedDefender {
  const keyframes = getKeyframes(flow, piece);
  const isRecorded = !piece.pinned && keyframes.length > 0;
  return {
    id: piece.id,
    isGoalkeeper: piece.type === 'goalkeeper',
    isRecorded,
    track: isRecorded
      ? convertKeyframes(keyframes)
      : createTrack(toPosition(piece)),
  };
}

/**
 * A pin overrides a recorded track, which overrides automatic movement. At most one goalkeeper is
 * automatic, because two would have the same position.
 */
export function classifyDefenders(flow: FlowContent): DefenderGroups {
  const pieces = flow.pieces.filter(piece => isDefendingPlayer(flow, piece));
  const automaticPieces = pieces.filter(
    piece =>
      flow.defenceMode === 'auto' &&
      !piece.pinned &&
      getKeyframes(flow, piece).length === 0,
  );
  const automaticOutfielders = automaticPieces.filter(
    ({type}) => type === 'defender',
  );
  const automaticGoalkeeper = automaticPieces.find(
    ({type}) => type === 'goalkeeper',
  );
  const scriptedDefenders = pieces
    .filter(
      piece =>
        piece !== automaticGoalkeeper && !automaticOutfielders.includes(piece),
    )
    .map(piece => createScriptedDefender(flow, piece));
  return {automaticOutfielders, automaticGoalkeeper, scriptedDefenders};
}
