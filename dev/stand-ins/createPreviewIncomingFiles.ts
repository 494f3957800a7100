import type {PreviewApi} from 'dev/preview/PreviewApi';
import {MAX_BACKUP_FILE_BYTES} from 'src/domain/limits';
import {createEmitter} from 'src/services/createEmitter';
import type {IncomingFile, IncomingFiles} from 'src/services/IncomingFiles';

async function readIncomingFile(file: File): Promise<IncomingFile> {
  return file.size > MAX_BACKUP_FILE_BYTES
    ? {status: 'tooLarge'}
    : {status: 'read', text: await file.text(), byteCount: file.size};
}

function pickFile(): Promise<IncomingFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.addEventListener('change', () =>
      resolve(input.files?.[0] ? readIncomingFile(input.files[0]) : null),
    );
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function createPreviewIncomingFiles(): IncomingFiles &
  Pick<PreviewApi, 'receiveFile'> {
  const pendingFiles: File[] = [];
  const {emit, subscribe} = createEmitter();
  return {
    takePendingFiles: () =>
      Promise.all(pendingFiles.splice(0).map(readIncomingFile)),
    subscribe,
    pickFile,
    receiveFile(file) {
      pendingFiles.push(file);
      emit();
    },
  };
}
