import type {Services} from 'src/services';

export interface FakeExportServices extends Pick<
  Services,
  'exporter' | 'svgRasterizer' | 'fileSharing' | 'photoLibrary'
> {
  /** The content of each written file, by path. */
  readonly files: Map<string, string>;
}

/** The exporter writes a stub file in place of an MP4. */
export function createFakeExportServices(): FakeExportServices {
  const files = new Map<string, string>();
  let videoPath = '';
  return {
    files,
    exporter: {
      startVideo: async ({outputPath}) => {
        videoPath = outputPath;
      },
      addImage: async () => undefined,
      releaseImage: async () => undefined,
      appendFrames: async () => undefined,
      finishVideo: async () => {
        files.set(videoPath, 'stub');
      },
      cancelVideo: async () => undefined,
    },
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
