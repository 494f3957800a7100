import {Portal} from '@gorhom/portal';
import {memo, useEffect, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {styles} from './styles';
import type {MountRequest} from './useDrawingCapture';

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

/**
 * Mounts the drawing of `request` on screen, because Android never draws a hidden view. The portal
 * exists before the sheet's, so the sheet covers the drawing however far its content is scrolled.
 */
export const CaptureHost = memo(function CaptureHostView({
  request,
}: {
  readonly request: MountRequest | null;
}): ReactElement {
  return (
    <Portal>
      {request && (
        <View key={request.id} aria-hidden style={styles.host}>
          <MountedDrawing request={request} />
        </View>
      )}
    </Portal>
  );
});
