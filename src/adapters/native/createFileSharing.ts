import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import type {ShareOptions} from 'react-native-share';
import {createId} from 'src/domain/createId';
import type {FileSharing} from 'src/services/FileSharing';

type FileSystem = Pick<
  typeof ReactNativeFs,
  'CachesDirectoryPath' | 'exists' | 'mkdir' | 'unlink' | 'writeFile'
>;

function toFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function createFileSharing(
  fileSystem: FileSystem,
  openShareSheet: (options: ShareOptions) => Promise<unknown>,
): FileSharing {
  // react-native-share's Android FileProvider exposes the cache directory only.
  const exportDirectory = `${fileSystem.CachesDirectoryPath}/exports`;
  return {
    // The recipient sees `fileName`, so it is the directory that makes the path unique.
    async createCachePath(fileName) {
      const directory = `${exportDirectory}/${createId()}`;
      await fileSystem.mkdir(directory);
      return `${directory}/${fileName}`;
    },
    writeFile: fileSystem.writeFile,
    async shareFiles(paths, mimeType) {
      const urls = paths.map(toFileUrl);
      await openShareSheet({
        // On Android, `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
        ...(urls.length === 1 ? {url: urls[0]} : {urls}),
        type: mimeType,
        failOnCancel: false,
      });
    },
    async clearCache() {
      if (await fileSystem.exists(exportDirectory)) {
        await fileSystem.unlink(exportDirectory);
      }
    },
  };
}
