import {
  createSerialQueue,
  type SerialQueue,
} from 'src/domain/createSerialQueue';
import {
  FRAME_RATE,
  planFrame,
  type SpriteImage,
  type VideoPlan,
  type VideoSegment,
} from 'src/domain/export/videoPlan';
import {throwIfAborted} from 'src/features/export/abort';
import type {Drawing} from 'src/features/export/types';
import type {Exporter} from 'src/services/Exporter';
import type {ExportContext} from './ExportContext';

/** Progress is reported, and a cancellation is noticed, between batches. */
const BATCH_FRAME_COUNT = 15;

/** Supplies the drawing of each image in a VideoPlan. */
export interface VideoRenderer {
  drawSprite(image: SpriteImage): Drawing;
  drawBackground(segment: VideoSegment): Drawing;
  drawForeground(segment: VideoSegment): Drawing;
}

/** An exporter encodes one video at a time, so a new video waits until a cancelled one is released. */
const queuesByExporter = new WeakMap<Exporter, SerialQueue>();

function getQueue(exporter: Exporter): SerialQueue {
  const queue = queuesByExporter.get(exporter) ?? createSerialQueue();
  queuesByExporter.set(exporter, queue);
  return queue;
}

async function appendSegmentFrames(
  plan: VideoPlan,
  segment: VideoSegment,
  {exporter, signal, reportProgress}: ExportContext,
): Promise<void> {
  const {startFrameIndex, endFrameIndex} = segment;
  for (
    let frameIndex = startFrameIndex;
    frameIndex < endFrameIndex;
    frameIndex += BATCH_FRAME_COUNT
  ) {
    const length = Math.min(BATCH_FRAME_COUNT, endFrameIndex - frameIndex);
    await exporter.appendFrames(
      Array.from({length}, (_, offset) =>
        planFrame(plan, segment, frameIndex + offset),
      ),
    );
    throwIfAborted(signal);
    reportProgress((frameIndex + length) / plan.frameCount);
  }
}

async function addSprites(
  plan: VideoPlan,
  renderer: VideoRenderer,
  {exporter, captureDrawing}: ExportContext,
): Promise<void> {
  for (const image of plan.spriteImages) {
    const pngBase64 = await captureDrawing(renderer.drawSprite(image));
    await exporter.addImage(image.imageIndex, pngBase64);
  }
}

/** Captures the layers of each segment while the segment before it is encoded. */
async function appendSegments(
  plan: VideoPlan,
  renderer: VideoRenderer,
  context: ExportContext,
): Promise<void> {
  const {exporter, captureDrawing} = context;

  async function encodeSegment(
    segment: VideoSegment,
    backgroundPng: string,
    foregroundPng: string,
  ): Promise<void> {
    await exporter.addImage(segment.background.imageIndex, backgroundPng);
    await exporter.addImage(segment.foreground.imageIndex, foregroundPng);
    await appendSegmentFrames(plan, segment, context);
    await exporter.releaseImage(segment.background.imageIndex);
    await exporter.releaseImage(segment.foreground.imageIndex);
  }

  let encoding: Promise<void> = Promise.resolve();
  try {
    for (const segment of plan.segments) {
      const backgroundPng = await captureDrawing(
        renderer.drawBackground(segment),
      );
      const foregroundPng = await captureDrawing(
        renderer.drawForeground(segment),
      );
      await encoding;
      encoding = encodeSegment(segment, backgroundPng, foregroundPng);
      // Marks a rejection as handled until the next `await encoding` rethrows it.
      encoding.catch(() => undefined);
    }
  } finally {
    // Also after a failed capture, so that no exporter call is pending when the video is cancelled.
    await encoding;
  }
}

/** Writes the MP4 to `outputPath`. After a failure or an abort, it deletes the partial file and rejects. */
export function encodeVideo(
  plan: VideoPlan,
  renderer: VideoRenderer,
  outputPath: string,
  context: ExportContext,
): Promise<void> {
  const {exporter, signal} = context;
  const {width, height} = plan.layout;
  const enqueueVideo = getQueue(exporter);
  return enqueueVideo(async () => {
    throwIfAborted(signal);
    try {
      await exporter.startVideo({
        outputPath,
        width,
        height,
        frameRate: FRAME_RATE,
      });
      await addSprites(plan, renderer, context);
      await appendSegments(plan, renderer, context);
      await exporter.finishVideo();
    } catch (error) {
      await exporter.cancelVideo();
      throw error;
    }
  });
}
