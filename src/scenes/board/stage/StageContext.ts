import {createContext, useContext} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import type {PieceDrag} from 'src/components/Court/SpriteView';
import type {CourtLayout} from 'src/domain/court/layout';
import type {Path} from 'src/domain/geometry/path';
import type {Point} from 'src/domain/geometry/point';

/** A pinch in progress: the court is scaled about the view's centre, then translated. */
export interface PinchTransform {
  readonly scale: number;
  readonly translation: Point;
}

export const IDENTITY_PINCH: PinchTransform = {
  scale: 1,
  translation: {x: 0, y: 0},
};

/** What the layers over the court share. Points are in view coordinates. */
export interface StageState {
  readonly layout: CourtLayout;
  /** The points of the drag in progress. */
  readonly touchPoints: SharedValue<Path>;
  readonly pieceDrag: SharedValue<PieceDrag | null>;
  readonly pinch: SharedValue<PinchTransform>;
}

export const StageContext = createContext<StageState | null>(null);

export function useStage(): StageState {
  const stage = useContext(StageContext);
  if (!stage) {
    throw new Error('useStage was called outside StageContext');
  }
  return stage;
}
