import {toStoredPoint} from 'src/domain/court/court';
import type {
  DefenceSettings,
  Flow,
  FlowContent,
  Keyframe,
} from 'src/domain/flow/types';
import {getDistance} from 'src/domain/geometry/point';
import {MAX_KEYFRAME_COUNT} from 'src/domain/limits';
import {unpinPiece} from './editPieces';

export function updateDefenceSettings<Content extends FlowContent>(
  flow: Content,
  changes: Partial<DefenceSettings>,
): Content {
  return {...flow, defenceSettings: {...flow.defenceSettings, ...changes}};
}

/** Assigns `attackerId` to the defender, taking it from any other. Null returns the defender to automatic marking. */
export function assignMark(
  flow: Flow,
  defenderId: string,
  attackerId: string | null,
): Flow {
  const otherMarks = flow.defenceSettings.marks.filter(
    mark => mark.defenderId !== defenderId && mark.attackerId !== attackerId,
  );
  return updateDefenceSettings(flow, {
    marks:
      attackerId === null
        ? otherMarks
        : [...otherMarks, {defenderId, attackerId}],
  });
}

export function hasDefenderTrack(flow: FlowContent, pieceId: string): boolean {
  return flow.defenderTracks.some(track => track.pieceId === pieceId);
}

export function clearDefenderTrack(flow: Flow, pieceId: string): Flow {
  return {
    ...flow,
    defenderTracks: flow.defenderTracks.filter(
      track => track.pieceId !== pieceId,
    ),
  };
}

/** Drops the samples inside a standstill, then thins the rest evenly to MAX_KEYFRAME_COUNT. */
function compressSamples(samples: readonly Keyframe[]): Keyframe[] {
  const keyframes = samples
    .map(sample => ({tMs: Math.round(sample.tMs), ...toStoredPoint(sample)}))
    .filter((keyframe, index, all) =>
      [all[index - 1], all[index + 1]].some(
        neighbor => !neighbor || getDistance(neighbor, keyframe) > 0,
      ),
    );
  const stride = Math.ceil(keyframes.length / (MAX_KEYFRAME_COUNT - 1));
  return keyframes.filter(
    (_, index) => index % stride === 0 || index === keyframes.length - 1,
  );
}

/** Stores `samples`, in metres and in time order, as the defender's track, and unpins the defender. */
export function recordDefenderTrack(
  flow: Flow,
  pieceId: string,
  samples: readonly Keyframe[],
): Flow {
  const {defenderTracks} = clearDefenderTrack(flow, pieceId);
  return {
    ...unpinPiece(flow, pieceId),
    defenderTracks: [
      ...defenderTracks,
      {pieceId, keyframes: compressSamples(samples)},
    ],
  };
}
