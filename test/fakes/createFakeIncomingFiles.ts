import {createEmitter} from 'src/services/createEmitter';
import type {IncomingFile, IncomingFiles} from 'src/services/IncomingFiles';

export interface FakeIncomingFiles extends IncomingFiles {
  /** Queues `file` as open-with would. */
  receiveFile(file: IncomingFile): void;
}

export function createFakeIncomingFiles(): FakeIncomingFiles {
  const pendingFiles: IncomingFile[] = [];
  const {emit, subscribe} = createEmitter();
  return {
    takePendingFiles: async () => pendingFiles.splice(0),
    subscribe,
    pickFile: async () => null,
    receiveFile(file) {
      pendingFiles.push(file);
      emit();
    },
  };
}
