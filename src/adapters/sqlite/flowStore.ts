import {applyMembers} from 'src/domain/flow/pieces';
import type {Flow} from 'src/domain/flow/types';
import {flowSchema} from 'src/domain/schema/flowSchema';
import type {Row} from './connection';
import type {ItemStore} from './itemStore';
import {replaceChildren} from './statements';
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

  childTables: [
    PIECES,
    ACTIONS,
    DEFENCE_SETTINGS,
    DEFENDER_TRACKS,
    ANNOTATIONS,
  ],

  parseRecord: record =>
    flowSchema.parse({
      ...record,
      defenceSettings: (record.defenceSettings as Row[])[0],
    }),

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
