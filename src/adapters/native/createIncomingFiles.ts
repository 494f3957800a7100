import {MAX_BACKUP_FILE_BYTES} from 'src/domain/limits';
import type {IncomingFile, IncomingFiles} from 'src/services/IncomingFiles';
import type {FileContent, Spec} from './specs/NativeIncomingFiles';

function toIncomingFile({byteCount, text}: FileContent): IncomingFile {
  if (byteCount > MAX_BACKUP_FILE_BYTES) {
    return {status: 'tooLarge'};
  }
  return text === undefined
    ? {status: 'unreadable'}
    : {status: 'read', text, byteCount};
}

export function createIncomingFiles(nativeFiles: Spec): IncomingFiles {
  return {
    async takePendingFiles() {
      const contents = await nativeFiles.takePendingFiles(
        MAX_BACKUP_FILE_BYTES,
      );
      return contents.map(toIncomingFile);
    },
    subscribe(listener) {
      const subscription = nativeFiles.onFileQueued(listener);
      return () => subscription.remove();
    },
    async pickFile() {
      const [content] = await nativeFiles.pickFile(MAX_BACKUP_FILE_BYTES);
      return content ? toIncomingFile(content) : null;
    },
  };
}
