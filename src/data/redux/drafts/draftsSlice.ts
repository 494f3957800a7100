import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  flowDeleted,
  folderDeleted,
  noteDeleted,
  teamSaved,
} from 'src/data/redux/events';
import {applyMembers} from 'src/domain/flow/pieces';
import type {Flow} from 'src/domain/flow/types';
import type {Note} from 'src/domain/library/types';

/** A draft is an item that is newer than its stored copy. It stays here until a write succeeds. */
interface DraftsState {
  readonly flows: Readonly<Record<string, Flow>>;
  readonly notes: Readonly<Record<string, Note>>;
  readonly hasSaveError: boolean;
}

const initialState: DraftsState = {flows: {}, notes: {}, hasSaveError: false};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    flowDrafted(state, {payload: flow}: PayloadAction<Flow>) {
      Object.assign(state.flows, {[flow.id]: flow});
    },
    noteDrafted(state, {payload: note}: PayloadAction<Note>) {
      Object.assign(state.notes, {[note.id]: note});
    },
    draftsSaved(
      state,
      {payload}: PayloadAction<{flowIds: string[]; noteIds: string[]}>,
    ) {
      payload.flowIds.forEach(id => delete state.flows[id]);
      payload.noteIds.forEach(id => delete state.notes[id]);
      state.hasSaveError = false;
    },
    draftsSaveFailed(state) {
      state.hasSaveError = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(flowDeleted, (state, {payload: flowId}) => {
        delete state.flows[flowId];
        for (const note of Object.values(state.notes)) {
          note.entries = note.entries.filter(entry => entry.flowId !== flowId);
        }
      })
      .addCase(noteDeleted, (state, {payload: noteId}) => {
        delete state.notes[noteId];
      })
      .addCase(folderDeleted, (state, {payload: folderId}) => {
        for (const item of [
          ...Object.values(state.flows),
          ...Object.values(state.notes),
        ]) {
          item.folderId = item.folderId === folderId ? null : item.folderId;
        }
      })
      .addCase(teamSaved, (state, {payload: team}) => {
        for (const flow of Object.values(state.flows)) {
          flow.pieces = applyMembers(flow.pieces, team.members);
        }
      }),
  selectors: {
    selectFlowDrafts: state => state.flows,
    selectNoteDrafts: state => state.notes,
    selectHasSaveError: state =>
      state.hasSaveError &&
      Object.keys({...state.flows, ...state.notes}).length > 0,
  },
});

export const {flowDrafted, noteDrafted, draftsSaved, draftsSaveFailed} =
  draftsSlice.actions;
export const {selectFlowDrafts, selectNoteDrafts, selectHasSaveError} =
  draftsSlice.selectors;
