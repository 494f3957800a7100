import {Portal} from '@gorhom/portal';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {styles} from './styles';
import {
  useDrawingCapture,
  type CaptureDrawing,
  type MountRequest,
} from './useDrawingCapture';

export const LAYOUT_TIMEOUT_MS = 10_000;

function MountedDrawing({
  request,
}: {
  readonly request: MountRequest;
}): ReactElement {
  const svgRef = useRef<Svg>(null);
  const {drawing, layoutSize, resolve, reject} = request;

  useEffect(() => {
    const timeoutId = setTimeout(
      () =>
        reject(
          new Error(`onLayout was not called within ${LAYOUT_TIMEOUT_MS} ms`),
        ),
      LAYOUT_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [reject]);

  // The layout event precedes native mounting, which takes until the next frame.
  function handleLayout(): void {
    requestAnimationFrame(() => svgRef.current && resolve(svgRef.current));
  }

  // layoutSize is rounded to whole points, so preserving the aspect ratio would leave a transparent edge.
  return (
    <View testID="mounted-drawing" onLayout={handleLayout} style={layoutSize}>
      <Svg
        ref={svgRef}
        width={layoutSize.width}
        height={layoutSize.height}
        viewBox={`0 0 ${drawing.size.width} ${drawing.size.height}`}
        preserveAspectRatio="none">
        {drawing.element}
      </Svg>
    </View>
  );
}

interface Props {
  /** Receives the function that captures a drawing. */
  readonly ref: Ref<CaptureDrawing>;
}

/**
 * Mounts each drawing on screen while it is captured, because Android never draws a hidden view. The
 * portal exists before the sheet's, so the sheet covers the drawing however far its content is scrolled.
 */
export function CaptureHost({ref}: Props): ReactElement {
  const {mountRequest, captureDrawing} = useDrawingCapture();
  useImperativeHandle(ref, () => captureDrawing);
  return (
    <Portal>
      {mountRequest && (
        <View key={mountRequest.id} aria-hidden style={styles.host}>
          <MountedDrawing request={mountRequest} />
        </View>
      )}
    </Portal>
  );
}
