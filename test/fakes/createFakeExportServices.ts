import type {Services} from 'src/services';
import type {Exporter} from 'src/services/Exporter';

export interface FakeExportServices extends Pick<
  Services,
  'exporter' | 'svgRasterizer' | 'fileSharing' | 'photoLibrary'
> {
  /** The content of each written file, by path. */
  readonly files: Map<string, string>;
}

/** Writes a stub file in place of an MP4, and rejects calls that break the Exporter contract. */
function createFakeExporter(files: Map<string, string>): Exporter {
  const imageIndexes = new Set<number>();
  let videoPath: string | null = null;

  function releaseVideo(): void {
    imageIndexes.clear();
    videoPath = null;
  }

  return {
    async startVideo({outputPath}) {
      if (videoPath !== null) {
        throw new Error(`startVideo was called while "${videoPath}" is open`);
      }
      videoPath = outputPath;
    },
    async addImage(imageIndex) {
      imageIndexes.add(imageIndex);
    },
    async releaseImage(imageIndex) {
      imageIndexes.delete(imageIndex);
    },
    async appendFrames(frames) {
      for (const {imageIndex} of frames.flat()) {
        if (!imageIndexes.has(imageIndex)) {
          throw new Error(`imageIndex ${imageIndex} does not match any image`);
        }
      }
    },
    async finishVideo() {
      if (videoPath === null) {
        throw new Error('finishVideo was called before startVideo');
      }
      files.set(videoPath, 'stub');
      releaseVideo();
    },
    cancelVideo: async () => releaseVideo(),
  };
}

export function createFakeExportServices(): FakeExportServices {
  const files = new Map<string, string>();
  return {
    files,
    exporter: createFakeExporter(files),
    svgRasterizer: {
      getLayoutSize: pixelSize => pixelSize,
      capturePng: async () => 'c3R1Yg==',
    },
    fileSharing: {
      createCachePath: async fileName => `/cache/${fileName}`,
      writeFile: async (path, content) => {
        files.set(path, content);
      },
      shareFiles: async () => undefined,
      clearCache: async () => files.clear(),
    },
    photoLibrary: {
      isPermissionDenied: async () => false,
      saveFile: async () => 'saved',
    },
  };
}
