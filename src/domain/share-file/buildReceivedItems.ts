import {createId} from 'src/domain/createId';
import {createFlow} from 'src/domain/flow/factories';
import type {Flow} from 'src/domain/flow/types';
import type {Note} from 'src/domain/library/types';
import type {NoteFile, ShareFile} from 'src/domain/schema/fileSchema';
import type {SharedFlow} from 'src/domain/schema/flowSchema';

interface ReceivedItems {
  readonly flows: readonly Flow[];
  readonly notes: readonly Note[];
}

/** Pieces, actions and annotations keep their ids, which are scoped to the flow. */
function buildReceivedFlow(flow: SharedFlow): Flow {
  return createFlow({...flow, id: createId(), received: true});
}

function buildReceivedNoteItems({note, flows}: NoteFile): ReceivedItems {
  const receivedFlows = flows.map(buildReceivedFlow);
  const newIdsByFileId = new Map<string | null, string>(
    flows.map((flow, index) => [flow.id, receivedFlows[index].id]),
  );
  const receivedNote: Note = {
    ...note,
    id: createId(),
    folderId: null,
    pinned: false,
    received: true,
    updatedAt: Date.now(),
    entries: note.entries.map(entry => ({
      ...entry,
      id: createId(),
      flowId: newIdsByFileId.get(entry.flowId) ?? null,
    })),
  };
  return {flows: receivedFlows, notes: [receivedNote]};
}

/** Returns the library items that importing `file` adds. They have new ids, so they replace nothing. */
export function buildReceivedItems(file: ShareFile): ReceivedItems {
  return file.format === 'paralela.flow'
    ? {flows: [buildReceivedFlow(file.flow)], notes: []}
    : buildReceivedNoteItems(file);
}
