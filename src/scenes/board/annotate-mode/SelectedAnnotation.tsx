import type {ReactElement} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Circle, Rect} from 'react-native-svg';
import {AnnotationShapes} from 'src/components/Court/AnnotationShapes';
import {SvgLayer} from 'src/components/Court/SvgLayer';
import type {Annotation} from 'src/domain/flow/types';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {translateByDrag} from 'src/scenes/board/touch-layer/drag';
import {colors} from 'src/theme';
import {
  computeSelectionGeometry,
  getResizeFactor,
  type AnnotationTransform,
} from './selectionGeometry';
import {styles} from './styles';

const HANDLE_RADIUS_PT = 7;

interface Props {
  readonly annotation: Annotation;
  readonly activeTransform: AnnotationTransform | null;
}

/** Draws the selected annotation with its frame, and previews a move or a resize on the UI thread. */
export function SelectedAnnotation({
  annotation,
  activeTransform,
}: Props): ReactElement {
  const {layout, touchPoints} = useStage();
  const geometry = computeSelectionGeometry(annotation, layout);
  const {frame, center, handle} = geometry;
  const previewStyle = useAnimatedStyle(() => {
    const scale =
      activeTransform === 'resize'
        ? getResizeFactor(geometry, touchPoints.get())
        : 1;
    // A view scales about its own centre, so this offset keeps the selection's centre fixed.
    const scaleOffset = {
      x: (center.x - layout.width / 2) * (1 - scale),
      y: (center.y - layout.height / 2) * (1 - scale),
    };
    const {x, y} =
      activeTransform === 'move'
        ? translateByDrag(scaleOffset, touchPoints.get())
        : scaleOffset;
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });
  return (
    <Animated.View style={[styles.selection, previewStyle]}>
      <SvgLayer size={layout}>
        <AnnotationShapes layout={layout} annotations={[annotation]} />
        <Rect
          x={frame.left}
          y={frame.top}
          width={frame.right - frame.left}
          height={frame.bottom - frame.top}
          fill="none"
          stroke={colors.text}
          strokeOpacity={0.7}
          strokeDasharray="4 3"
        />
        <Circle
          testID="resize-handle"
          cx={handle.x}
          cy={handle.y}
          r={HANDLE_RADIUS_PT}
          fill={colors.text}
        />
      </SvgLayer>
    </Animated.View>
  );
}
