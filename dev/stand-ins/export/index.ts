import {readSwitch} from 'dev/stand-ins/switches';
import {createId} from 'src/domain/createId';
import type {Services} from 'src/services';
import {createPreviewExporter, decodeBase64} from './createPreviewExporter';
import {createPreviewRasterizer} from './createPreviewRasterizer';

/** Chromium drops downloads beyond ten in a second. */
const DOWNLOAD_INTERVAL_MS = 150;

type ExportServices = Pick<
  Services,
  'exporter' | 'svgRasterizer' | 'fileSharing' | 'photoLibrary'
>;

/** Sharing a file or saving it to Photos downloads it. */
export function createPreviewExportServices(): ExportServices {
  const files = new Map<string, Blob>();

  async function downloadFile(path: string): Promise<void> {
    const href = URL.createObjectURL(
      new Blob([files.get(path) as Blob], {type: 'application/octet-stream'}),
    );
    Object.assign(document.createElement('a'), {
      href,
      download: path.split('/').pop(),
    }).click();
    await new Promise(resolve => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
    URL.revokeObjectURL(href);
  }

  return {
    exporter: createPreviewExporter(files),
    svgRasterizer: createPreviewRasterizer(),
    fileSharing: {
      createCachePath: async fileName => `${createId()}/${fileName}`,
      writeFile: async (path, content, encoding) => {
        files.set(
          path,
          encoding === 'base64' ? decodeBase64(content) : new Blob([content]),
        );
      },
      async shareFiles(paths) {
        for (const path of paths) {
          await downloadFile(path);
        }
      },
      clearCache: async () => files.clear(),
    },
    photoLibrary: {
      isPermissionDenied: async () => readSwitch('photos') === 'denied',
      async saveFile(path) {
        if (readSwitch('photos') === 'denied') {
          return 'denied';
        }
        await downloadFile(path);
        return 'saved';
      },
    },
  };
}
