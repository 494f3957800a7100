import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {Point} from 'src/domain/geometry/point';
import {useStage} from 'src/scenes/board/stage/StageContext';
import type {CourtDrag, CourtTouchHandlers} from './drag';
import {TracePreview} from './TracePreview';
import {useDragGestures} from './useDragGestures';
import {usePinchGesture} from './usePinchGesture';

/** Turns touches on the court into taps, drags and zooms, and previews the drag in progress. */
export function TouchLayer({
  onTap,
  onDragStart,
}: CourtTouchHandlers): ReactElement {
  const {pieceDrag} = useStage();
  const [dragState, setDragState] = useState<{
    drag: CourtDrag;
    isActive: boolean;
  } | null>(null);

  function startDrag(touch: Point): CourtDrag | null {
    const drag = onDragStart(touch);
    if (!drag) {
      return null;
    }
    setDragState({drag, isActive: true});
    return {
      ...drag,
      onFinalize: () => {
        setDragState({drag, isActive: false});
        drag.onFinalize?.();
      },
    };
  }

  // Dragged pieces are released after the render that shows their new positions, so they do not jump back.
  useEffect(() => {
    if (
      dragState?.drag.pieces &&
      !dragState.isActive &&
      !dragState.drag.keepsPieces
    ) {
      pieceDrag.set(null);
    }
  }, [dragState, pieceDrag]);
  useEffect(() => () => pieceDrag.set(null), [pieceDrag]);

  const dragGestures = useDragGestures({onTap, onDragStart: startDrag});
  const pinchGesture = usePinchGesture();
  const gesture = useMemo(
    () => Gesture.Simultaneous(Gesture.Race(...dragGestures), pinchGesture),
    [dragGestures, pinchGesture],
  );

  return (
    <>
      {dragState?.isActive && dragState.drag.trace && (
        <TracePreview {...dragState.drag.trace} />
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </>
  );
}
