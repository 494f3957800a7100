import {useMemo, useRef} from 'react';
import {Gesture, type GestureType} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {PieceDrag} from 'src/components/Court/SpriteView';
import {useLatestRef} from 'src/components/useLatestRef';
import type {Path} from 'src/domain/geometry/path';
import type {Point} from 'src/domain/geometry/point';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {translateByDrag, type CourtDrag, type CourtTouchHandlers} from './drag';

/** Less movement than this is a tap. */
const TAP_SLOP_PT = 8;
const MAX_TAP_DURATION_MS = 10_000;

/** Returns the tap and pan gestures. Move events stay on the UI thread; React hears the start and the end. */
export function useDragGestures(handlers: CourtTouchHandlers): GestureType[] {
  const {touchPoints, pieceDrag} = useStage();
  const dragOrigin = useSharedValue<PieceDrag | null>(null);
  const hasSecondFinger = useSharedValue(false);
  const handlersRef = useLatestRef(handlers);
  const activeDragRef = useRef<CourtDrag | null>(null);

  return useMemo(() => {
    const handleTap = (touch: Point): void => handlersRef.current.onTap(touch);

    const handleDragStart = (touch: Point): void => {
      activeDragRef.current = handlersRef.current.onDragStart(touch);
      dragOrigin.set(activeDragRef.current?.pieces ?? null);
    };

    const handleDragEnd = (points: Path | null): void => {
      const drag = activeDragRef.current;
      activeDragRef.current = null;
      dragOrigin.set(null);
      if (points) {
        drag?.onEnd?.(points);
      }
      drag?.onFinalize?.();
    };

    const tap = Gesture.Tap()
      .withTestId('court-tap')
      .maxDistance(TAP_SLOP_PT)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onEnd(({x, y}, isSuccess) => {
        'worklet';
        if (isSuccess && !hasSecondFinger.get()) {
          scheduleOnRN(handleTap, {x, y});
        }
      });

    const pan = Gesture.Pan()
      .withTestId('court-pan')
      .minDistance(TAP_SLOP_PT)
      .maxPointers(1)
      .onTouchesDown(({numberOfTouches}) => {
        'worklet';
        hasSecondFinger.set(numberOfTouches > 1);
      })
      .onBegin(({x, y}) => {
        'worklet';
        touchPoints.set([{x, y}]);
      })
      .onStart(({x, y}) => {
        'worklet';
        touchPoints.set([...touchPoints.get(), {x, y}]);
        scheduleOnRN(handleDragStart, touchPoints.get()[0]);
      })
      .onUpdate(({x, y}) => {
        'worklet';
        const points = [...touchPoints.get(), {x, y}];
        const origin = dragOrigin.get();
        touchPoints.set(points);
        if (origin) {
          pieceDrag.set({
            ...origin,
            center: translateByDrag(origin.center, points),
          });
        }
      })
      .onEnd((_, isSuccess) => {
        'worklet';
        scheduleOnRN(
          handleDragEnd,
          isSuccess && !hasSecondFinger.get() ? touchPoints.get() : null,
        );
      });

    return [pan, tap];
  }, [dragOrigin, handlersRef, hasSecondFinger, pieceDrag, touchPoints]);
}
