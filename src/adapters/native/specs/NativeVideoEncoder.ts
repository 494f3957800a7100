import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Calls run in order on one worker thread. A failed call discards the video, as cancelVideo does. */
export interface Spec extends TurboModule {
  startVideo(
    outputPath: string,
    width: number,
    height: number,
    frameRate: number,
    bitRate: number,
  ): Promise<void>;
  addImage(imageIndex: number, pngBase64: string): Promise<void>;
  releaseImage(imageIndex: number): Promise<void>;
  /** A frame holds five numbers for each placement: imageIndex, x, y, width and height. */
  appendFrames(frames: ReadonlyArray<ReadonlyArray<number>>): Promise<void>;
  finishVideo(): Promise<void>;
  cancelVideo(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeVideoEncoder');
