import type {Size} from 'src/domain/court/layout';

/** `width` and `height` are in pixels, and multiples of 16. */
export interface VideoOptions extends Size {
  /** A path from FileSharing.createCachePath. */
  readonly outputPath: string;
  readonly frameRate: number;
}

/** Where to draw an image, in pixels from the frame's top left corner. */
export interface ImagePlacement extends Size {
  readonly imageIndex: number;
  readonly x: number;
  readonly y: number;
}

/** The images of one frame, in drawing order. */
export type VideoFramePlan = readonly ImagePlacement[];

/** Composes frames and encodes them as H.264 in an MP4, one video at a time. Await each call. */
export interface Exporter {
  startVideo(options: VideoOptions): Promise<void>;
  addImage(imageIndex: number, pngBase64: string): Promise<void>;
  releaseImage(imageIndex: number): Promise<void>;
  appendFrames(frames: readonly VideoFramePlan[]): Promise<void>;
  finishVideo(): Promise<void>;
  /** Releases everything and deletes the partial file. It is safe after a failure or with no video. */
  cancelVideo(): Promise<void>;
}
