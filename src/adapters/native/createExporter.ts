import type {Exporter, VideoFramePlan} from 'src/services/Exporter';
import type {Spec} from './specs/NativeVideoEncoder';

/** In bits per second. A minute of video stays under WhatsApp's limit of 16 MB. */
const BIT_RATE = 2_000_000;

function flattenFrame(frame: VideoFramePlan): number[] {
  return frame.flatMap(({imageIndex, x, y, width, height}) => [
    imageIndex,
    x,
    y,
    width,
    height,
  ]);
}

export function createExporter(encoder: Spec): Exporter {
  return {
    startVideo: ({outputPath, width, height, frameRate}) =>
      encoder.startVideo(outputPath, width, height, frameRate, BIT_RATE),
    addImage: (imageIndex, pngBase64) =>
      encoder.addImage(imageIndex, pngBase64),
    releaseImage: imageIndex => encoder.releaseImage(imageIndex),
    appendFrames: frames => encoder.appendFrames(frames.map(flattenFrame)),
    finishVideo: () => encoder.finishVideo(),
    cancelVideo: () => encoder.cancelVideo(),
  };
}
