import {applyMembers} from 'src/domain/flow/pieces';
import type {Flow} from 'src/domain/flow/types';
import {flowSchema} from 'src/domain/schema/flowSchema';
import type {ItemStore} from './itemStore';
import {loadChildren, replaceChildren} from './statements';
import {
  ACTIONS,
  ANNOTATIONS,
  DEFENCE_SETTINGS,
  DEFENDER_TRACKS,
  FLOWS,
  FLOW_TAGS,
  PIECES,
} from './tables';
import {readMembers} from './teamStore';

export const flowStore: ItemStore<Flow> = {
  table: FLOWS,
  tagTable: FLOW_TAGS,

  async loadParser(executor, rows) {
    const readPieces = await loadChildren(executor, PIECES, rows);
    const readActions = await loadChildren(executor, ACTIONS, rows);
    const readSettings = await loadChildren(executor, DEFENCE_SETTINGS, rows);
    const readTracks = await loadChildren(executor, DEFENDER_TRACKS, rows);
    const readAnnotations = await loadChildren(executor, ANNOTATIONS, rows);
    return record =>
      flowSchema.parse({
        ...record,
        pieces: readPieces(record.id),
        actions: readActions(record.id),
        defenceSettings: readSettings(record.id)[0],
        defenderTracks: readTracks(record.id),
        annotations: readAnnotations(record.id),
      });
  },

  async writeChildren(executor, flow) {
    await replaceChildren(
      executor,
      PIECES,
      flow.id,
      applyMembers(flow.pieces, await readMembers(executor)),
    );
    await replaceChildren(executor, ACTIONS, flow.id, flow.actions);
    await replaceChildren(executor, DEFENCE_SETTINGS, flow.id, [
      flow.defenceSettings,
    ]);
    await replaceChildren(
      executor,
      DEFENDER_TRACKS,
      flow.id,
      flow.defenderTracks,
    );
    await replaceChildren(executor, ANNOTATIONS, flow.id, flow.annotations);
  },
};
