import {BufferTarget, CanvasSource, Mp4OutputFormat, Output} from 'mediabunny';
import {readSwitch} from 'dev/stand-ins/switches';
import type {Exporter, VideoOptions} from 'src/services/Exporter';

const BIT_RATE = 2_000_000;

interface Encoding {
  readonly options: VideoOptions;
  readonly output: Output<Mp4OutputFormat, BufferTarget>;
  readonly source: CanvasSource;
  readonly context: OffscreenCanvasRenderingContext2D;
  readonly images: Map<number, ImageBitmap>;
  frameCount: number;
}

export function decodeBase64(base64: string): Blob {
  const binary = atob(base64);
  return new Blob([
    new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index)),
  ]);
}

/** Encodes H.264 with WebCodecs and stores the MP4 in `files`. */
export function createPreviewExporter(files: Map<string, Blob>): Exporter {
  let encoding: Encoding | null = null;

  function getEncoding(): Encoding {
    if (!encoding) {
      throw new Error('startVideo was not called');
    }
    return encoding;
  }

  function releaseEncoding(): void {
    encoding?.images.forEach(image => image.close());
    encoding = null;
  }

  return {
    async startVideo(options) {
      const canvas = new OffscreenCanvas(options.width, options.height);
      const output = new Output({
        format: new Mp4OutputFormat(),
        target: new BufferTarget(),
      });
      const source = new CanvasSource(canvas, {
        codec: 'avc',
        bitrate: BIT_RATE,
      });
      output.addVideoTrack(source, {frameRate: options.frameRate});
      encoding = {
        options,
        output,
        source,
        context: canvas.getContext('2d', {
          alpha: false,
        }) as OffscreenCanvasRenderingContext2D,
        images: new Map(),
        frameCount: 0,
      };
      await output.start();
    },
    async addImage(imageIndex, pngBase64) {
      getEncoding().images.set(
        imageIndex,
        await createImageBitmap(decodeBase64(pngBase64)),
      );
    },
    async releaseImage(imageIndex) {
      const {images} = getEncoding();
      images.get(imageIndex)?.close();
      images.delete(imageIndex);
    },
    async appendFrames(frames) {
      const current = getEncoding();
      if (readSwitch('encoder') === 'fails') {
        throw new Error('the encoder switch is "fails"');
      }
      for (const frame of frames) {
        for (const {imageIndex, x, y, width, height} of frame) {
          current.context.drawImage(
            current.images.get(imageIndex) as ImageBitmap,
            x,
            y,
            width,
            height,
          );
        }
        await current.source.add(
          current.frameCount++ / current.options.frameRate,
          1 / current.options.frameRate,
        );
      }
    },
    async finishVideo() {
      const {output, options} = getEncoding();
      await output.finalize();
      files.set(
        options.outputPath,
        new Blob([output.target.buffer as ArrayBuffer]),
      );
      releaseEncoding();
    },
    async cancelVideo() {
      await encoding?.output.cancel();
      releaseEncoding();
    },
  };
}
