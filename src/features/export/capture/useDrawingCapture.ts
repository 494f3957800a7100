import {useState} from 'react';
import type Svg from 'react-native-svg';
import type {Size} from 'src/domain/court/layout';
import {createId} from 'src/domain/createId';
import {computePixelSize} from 'src/domain/export/pixelSize';
import {runUntilAborted} from 'src/features/export/abort';
import type {Drawing} from 'src/features/export/types';
import {useServices} from 'src/services/ServicesContext';

/** Resolves to base64 PNG data. Await each call before the next. */
export type CaptureDrawing = (
  drawing: Drawing,
  signal: AbortSignal,
) => Promise<string>;

/** Asks CaptureHost to mount a drawing. */
export interface MountRequest {
  readonly id: string;
  readonly drawing: Drawing;
  readonly layoutSize: Size;
  resolve(svg: Svg): void;
  reject(error: Error): void;
}

interface DrawingCapture {
  readonly mountRequest: MountRequest | null;
  readonly captureDrawing: CaptureDrawing;
}

export function useDrawingCapture(): DrawingCapture {
  const {svgRasterizer} = useServices();
  const [mountRequest, setMountRequest] = useState<MountRequest | null>(null);

  const attemptCapture: CaptureDrawing = async (drawing, signal) => {
    const id = createId();
    const pixelSize = computePixelSize(drawing.size, drawing.scale);
    const layoutSize = svgRasterizer.getLayoutSize(pixelSize);
    const mountDrawing = (): Promise<Svg> =>
      new Promise((resolve, reject) =>
        setMountRequest({id, drawing, layoutSize, resolve, reject}),
      );
    try {
      const svg = await runUntilAborted(signal, mountDrawing);
      return await runUntilAborted(signal, () =>
        svgRasterizer.capturePng(svg, pixelSize),
      );
    } finally {
      setMountRequest(current => (current?.id === id ? null : current));
    }
  };

  // Native mounting can lag behind the layout event, so a failed capture is repeated on a new view.
  const captureDrawing: CaptureDrawing = (drawing, signal) =>
    attemptCapture(drawing, signal).catch(() =>
      attemptCapture(drawing, signal),
    );

  return {mountRequest, captureDrawing};
}
