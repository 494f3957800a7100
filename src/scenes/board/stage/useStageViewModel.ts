import {useEffect, useMemo} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import type {PieceDrag} from 'src/components/Court/SpriteView';
import {useMeasuredSize} from 'src/components/useMeasuredSize';
import {computeCourtLayout} from 'src/domain/court/layout';
import type {Path} from 'src/domain/geometry/path';
import {useBoard} from 'src/scenes/board/BoardContext';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {
  IDENTITY_PINCH,
  type PinchTransform,
  type StageState,
} from './StageContext';

interface StageViewModel {
  /** Null until the stage has been measured. */
  readonly stage: StageState | null;
  readonly pinch: SharedValue<PinchTransform>;
  handleLayout(event: LayoutChangeEvent): void;
}

export function useStageViewModel(): StageViewModel {
  const {
    flow: {viewRange},
    tools: {zoom},
  } = useBoard();
  const {isLandscape} = useWindowLayout();
  const [size, handleLayout] = useMeasuredSize();
  const touchPoints = useSharedValue<Path>([]);
  const pieceDrag = useSharedValue<PieceDrag | null>(null);
  const pinch = useSharedValue(IDENTITY_PINCH);

  // The pinch transform stays until the layout that replaces it has rendered.
  useEffect(() => pinch.set(IDENTITY_PINCH), [pinch, zoom]);

  const stage = useMemo(
    () =>
      size && {
        layout: computeCourtLayout({
          ...size,
          viewRange,
          zoom,
          isRotated: isLandscape,
        }),
        touchPoints,
        pieceDrag,
        pinch,
      },
    [size, viewRange, zoom, isLandscape, touchPoints, pieceDrag, pinch],
  );
  return {stage, pinch, handleLayout};
}
