import type {ReactElement} from 'react';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import {Path} from 'react-native-svg';
import {SvgLayer} from 'src/components/Court/SvgLayer';
import {formatShape} from 'src/domain/drawing/annotationGeometry';
import {formatPolyline} from 'src/domain/drawing/pathData';
import {getBounds} from 'src/domain/geometry/bounds';
import {useStage} from 'src/scenes/board/stage/StageContext';
import type {TraceStyle} from './drag';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export function TracePreview({shape, color, width}: TraceStyle): ReactElement {
  const {layout, touchPoints} = useStage();
  const animatedProps = useAnimatedProps(() => {
    const points = touchPoints.get();
    if (shape === 'path') {
      return {d: formatPolyline(points)};
    }
    const ends = [points[0], points[points.length - 1]];
    return {
      d:
        shape === 'line'
          ? formatPolyline(ends)
          : formatShape(shape, getBounds(ends)),
    };
  });
  return (
    <SvgLayer size={layout}>
      <AnimatedPath
        animatedProps={animatedProps}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </SvgLayer>
  );
}
