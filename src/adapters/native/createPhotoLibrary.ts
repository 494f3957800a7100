import type {PhotoLibrary} from 'src/services/PhotoLibrary';
import type {Spec} from './specs/NativePhotoLibrary';

export function createPhotoLibrary(library: Spec): PhotoLibrary {
  // Android's status does not distinguish "Don't ask again" from a permission never requested.
  let wasLastRequestDenied = false;
  return {
    async isPermissionDenied() {
      const status = await library.getPermissionStatus();
      return status === 'undetermined'
        ? wasLastRequestDenied
        : status === 'denied';
    },
    async saveFile(path, mediaType) {
      wasLastRequestDenied = !(await library.requestPermission());
      if (wasLastRequestDenied) {
        return 'denied';
      }
      await (mediaType === 'video'
        ? library.saveVideo(path)
        : library.saveImage(path));
      return 'saved';
    },
  };
}
