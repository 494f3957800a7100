import {readSwitch} from 'dev/stand-ins/switches';
import {createId} from 'src/domain/createId';
import type {Services} from 'src/services';
import {createPreviewExporter, decodeBase64} from './createPreviewExporter';

type ExportServices = Pick<
  Services,
  'exporter' | 'svgRasterizer' | 'fileSharing' | 'photoLibrary'
>;

/** Sharing a file or saving it to Photos downloads it. */
export function createPreviewExportServices(): ExportServices {
  const files = new Map<string, Blob>();

  function downloadFile(path: string): void {
    const href = URL.createObjectURL(
      new Blob([files.get(path) as Blob], {type: 'application/octet-stream'}),
    );
    Object.assign(document.createElement('a'), {
      href,
      download: path.split('/').pop(),
    }).click();
    URL.revokeObjectURL(href);
  }

  return {
    exporter: createPreviewExporter(files),
    svgRasterizer: {
      getLayoutSize: pixelSize => pixelSize,
      capturePng: (svg, pixelSize) =>
        new Promise(resolve => svg.toDataURL(resolve, pixelSize)),
    },
    fileSharing: {
      createCachePath: async fileName => `${createId()}/${fileName}`,
      writeFile: async (path, content, encoding) => {
        files.set(
          path,
          encoding === 'base64' ? decodeBase64(content) : new Blob([content]),
        );
      },
      shareFiles: async paths => paths.forEach(downloadFile),
      clearCache: async () => files.clear(),
    },
    photoLibrary: {
      isPermissionDenied: async () => readSwitch('photos') === 'denied',
      async saveFile(path) {
        if (readSwitch('photos') === 'denied') {
          return 'denied';
        }
        downloadFile(path);
        return 'saved';
      },
    },
  };
}
