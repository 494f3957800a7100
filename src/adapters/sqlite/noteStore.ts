import type {Note} from 'src/domain/library/types';
import {noteSchema} from 'src/domain/schema/noteSchema';
import type {ItemStore} from './itemStore';
import {replaceChildren, selectIds} from './statements';
import {FLOWS, NOTES, NOTE_ENTRIES, NOTE_TAGS} from './tables';

export const noteStore: ItemStore<Note> = {
  table: NOTES,
  tagTable: NOTE_TAGS,

  childTables: [NOTE_ENTRIES],

  parseRecord: record =>
    noteSchema.parse({...record, entries: record.noteEntries}),

  async writeChildren(executor, note) {
    const flowIds = await selectIds(
      executor,
      FLOWS,
      note.entries.map(({flowId}) => flowId),
    );
    const entries = note.entries.filter(
      ({flowId}) => flowId === null || flowIds.has(flowId),
    );
    await replaceChildren(executor, NOTE_ENTRIES, note.id, entries);
  },
};
