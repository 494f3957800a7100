import type {Flow, Mark} from 'src/domain/flow/types';

/**
 * The part of a flow that undo restores. The title, view, grid and sliders stay outside it.
 * ballTimingMode is inside, because the fitted waits depend on it.
 */
export interface Snapshot extends Pick<
  Flow,
  'pieces' | 'actions' | 'annotations' | 'defenderTracks' | 'ballTimingMode'
> {
  readonly marks: readonly Mark[];
}

export function takeSnapshot({
  pieces,
  actions,
  annotations,
  defenderTracks,
  ballTimingMode,
  defenceSettings,
}: Flow): Snapshot {
  return {
    pieces,
    actions,
    annotations,
    defenderTracks,
    ballTimingMode,
    marks: defenceSettings.marks,
  };
}

export function restoreSnapshot(
  flow: Flow,
  {marks, ...content}: Snapshot,
): Flow {
  return {
    ...flow,
    ...content,
    defenceSettings: {...flow.defenceSettings, marks},
  };
}

/** Compares by value, so that choosing an option again adds no undo step. */
export function hasUndoableChange(previous: Flow, next: Flow): boolean {
  return (
    JSON.stringify(takeSnapshot(previous)) !==
    JSON.stringify(takeSnapshot(next))
  );
}
