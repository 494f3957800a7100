import {
  mirrorPosition,
  normalizePosition,
  toPosition,
} from 'src/domain/court/court';
import type {Flow} from 'src/domain/flow/types';
import type {Point} from 'src/domain/geometry/point';

function mirrorPoint<Value extends Point>(value: Value): Value {
  return {...value, ...normalizePosition(mirrorPosition(toPosition(value)))};
}

/** Mirrors the whole flow left to right. */
export function mirrorFlow(flow: Flow): Flow {
  return {
    ...flow,
    pieces: flow.pieces.map(piece => ({
      ...mirrorPoint(piece),
      rotationDegrees: (360 - piece.rotationDegrees) % 360,
    })),
    actions: flow.actions.map(action => ({
      ...action,
      path: action.path.map(mirrorPoint),
    })),
    defenderTracks: flow.defenderTracks.map(track => ({
      ...track,
      keyframes: track.keyframes.map(mirrorPoint),
    })),
    annotations: flow.annotations.map(annotation => ({
      ...annotation,
      points: annotation.points.map(mirrorPoint),
    })),
  };
}
