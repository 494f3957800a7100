import {useMemo} from 'react';
import {Gesture, type GestureType} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {toolsChanged} from 'src/data/redux/board/boardToolsSlice';
import {useAppDispatch} from 'src/data/redux/hooks';
import {MAX_ZOOM_FACTOR, toCourtPosition} from 'src/domain/court/layout';
import {clampNumber, type Point} from 'src/domain/geometry/point';
import {useBoard} from 'src/scenes/board/BoardContext';
import {
  IDENTITY_PINCH,
  useStage,
  type PinchTransform,
} from 'src/scenes/board/stage/StageContext';

/** A pinch that ends below this factor returns to the fitted view. */
const MIN_KEPT_ZOOM_FACTOR = 1.05;

/** Two fingers transform the drawn court. On release the zoom is stored, and the court is redrawn sharply. */
export function usePinchGesture(): GestureType {
  const dispatch = useAppDispatch();
  const zoom = useBoard().tools.zoom;
  const {layout, pinch} = useStage();
  const startFocus = useSharedValue<Point>({x: 0, y: 0});

  return useMemo(() => {
    const factor = zoom?.factor ?? 1;
    const center = {x: layout.width / 2, y: layout.height / 2};

    const commitZoom = ({scale, translation}: PinchTransform): void => {
      const viewCenter = {
        x: center.x - translation.x / scale,
        y: center.y - translation.y / scale,
      };
      const nextZoom =
        factor * scale < MIN_KEPT_ZOOM_FACTOR
          ? null
          : {
              factor: factor * scale,
              center: toCourtPosition(layout, viewCenter),
            };
      if (nextZoom === zoom) {
        pinch.set(IDENTITY_PINCH);
      }
      dispatch(toolsChanged({zoom: nextZoom}));
    };

    return Gesture.Pinch()
      .onStart(({focalX, focalY}) => {
        'worklet';
        startFocus.set({x: focalX, y: focalY});
      })
      .onUpdate(event => {
        'worklet';
        // The focal point jumps to the remaining finger when the other one lifts.
        if (event.numberOfPointers < 2) {
          return;
        }
        const scale = clampNumber(
          event.scale,
          1 / factor,
          MAX_ZOOM_FACTOR / factor,
        );
        const {x, y} = startFocus.get();
        pinch.set({
          scale,
          translation: {
            x: event.focalX - center.x - (x - center.x) * scale,
            y: event.focalY - center.y - (y - center.y) * scale,
          },
        });
      })
      .onEnd(() => {
        'worklet';
        scheduleOnRN(commitZoom, pinch.get());
      });
  }, [dispatch, layout, pinch, startFocus, zoom]);
}
