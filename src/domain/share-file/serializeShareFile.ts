import type {Flow} from 'src/domain/flow/types';
import type {Note} from 'src/domain/library/types';
import {MAX_SHARE_FILE_BYTES} from 'src/domain/limits';
import type {SharedFlow} from 'src/domain/schema/flowSchema';
import type {SharedNote} from 'src/domain/schema/noteSchema';
import {detachMissingFlows} from './detachMissingFlows';
import {serializeFile} from './serializeFile';

// The shared fields are listed explicitly, so that a new local field stays out of files by default.

function pickSharedFlowFields(flow: Flow): Record<keyof SharedFlow, unknown> {
  return {
    id: flow.id,
    title: flow.title,
    tags: flow.tags,
    kind: flow.kind,
    setPlay: flow.setPlay,
    defenceMode: flow.defenceMode,
    ballTimingMode: flow.ballTimingMode,
    viewRange: flow.viewRange,
    gridOn: flow.gridOn,
    // JSON.stringify omits a property whose value is undefined.
    pieces: flow.pieces.map(piece => ({...piece, memberId: undefined})),
    actions: flow.actions,
    defenceSettings: flow.defenceSettings,
    defenderTracks: flow.defenderTracks,
    annotations: flow.annotations,
  };
}

function pickSharedNoteFields(note: Note): SharedNote {
  return {
    title: note.title,
    description: note.description,
    tags: [...note.tags],
    entries: note.entries.map(({flowId, title, minutes, description}) => ({
      flowId,
      title,
      minutes,
      description,
    })),
  };
}

/** Returns the text of a `.ffl` file, or null if it would exceed MAX_SHARE_FILE_BYTES. */
export function serializeFlowFile(flow: Flow): string | null {
  return serializeFile(
    'paralela.flow',
    {flow: pickSharedFlowFields(flow)},
    MAX_SHARE_FILE_BYTES,
  );
}

/**
 * Returns the text of a `.ffn` file, or null if it would exceed MAX_SHARE_FILE_BYTES. The file has one
 * copy of each of `flows` that an entry uses.
 */
export function serializeNoteFile(
  note: Note,
  flows: readonly Flow[],
): string | null {
  const usedFlowsById = new Map(
    flows
      .filter(flow => note.entries.some(entry => entry.flowId === flow.id))
      .map(flow => [flow.id, flow]),
  );
  return serializeFile(
    'paralela.note',
    {
      note: pickSharedNoteFields(
        detachMissingFlows(note, new Set(usedFlowsById.keys())),
      ),
      flows: [...usedFlowsById.values()].map(pickSharedFlowFields),
    },
    MAX_SHARE_FILE_BYTES,
  );
}
