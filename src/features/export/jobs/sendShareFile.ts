import {createFileName} from 'src/domain/export/fileName';
import type {Flow} from 'src/domain/flow/types';
import type {Note} from 'src/domain/library/types';
import {
  serializeFlowFile,
  serializeNoteFile,
} from 'src/domain/share-file/serializeShareFile';
import {throwIfAborted} from 'src/features/export/abort';
import type {ExportContext} from './ExportContext';

export type SendResult = 'sent' | 'tooLarge';

async function sendFile(
  fileName: string,
  content: string | null,
  {fileSharing, signal}: ExportContext,
): Promise<SendResult> {
  if (content === null) {
    return 'tooLarge';
  }
  const path = await fileSharing.createCachePath(fileName);
  await fileSharing.writeFile(path, content, 'utf8');
  throwIfAborted(signal);
  await fileSharing.shareFiles([path], 'application/octet-stream');
  return 'sent';
}

export function sendFlowFile(
  flow: Flow,
  context: ExportContext,
): Promise<SendResult> {
  return sendFile(
    createFileName(flow.title, '.ffl'),
    serializeFlowFile(flow),
    context,
  );
}

export function sendNoteFile(
  note: Note,
  flows: readonly Flow[],
  context: ExportContext,
): Promise<SendResult> {
  return sendFile(
    createFileName(note.title, '.ffn'),
    serializeNoteFile(note, flows),
    context,
  );
}
