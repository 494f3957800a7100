import {
  createSlice,
  original,
  type Draft,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {teamSaved} from 'src/data/redux/events';
import {
  hasUndoableChange,
  restoreSnapshot,
  takeSnapshot,
  type Snapshot,
} from 'src/domain/editor/snapshot';
import {applyMembers} from 'src/domain/flow/pieces';
import type {Flow} from 'src/domain/flow/types';

/** The flow that is open on the Board, with its undo history. */
interface BoardState {
  /** Identifies one opening of the Board. A closing scene may unmount after the next one has opened. */
  readonly sessionId: string | null;
  readonly flow: Flow | null;
  /** False for a flow whose edits are never stored, such as a replayed tutorial. */
  readonly isPersistent: boolean;
  /** Both stacks have their top at index 0. */
  readonly undoStack: readonly Snapshot[];
  readonly redoStack: readonly Snapshot[];
}

const initialState: BoardState = {
  sessionId: null,
  flow: null,
  isPersistent: false,
  undoStack: [],
  redoStack: [],
};

/** The reducers return new states from pure domain functions, which have no use for Immer's proxies. */
function unwrapDraft(draft: Draft<BoardState>): BoardState {
  return original(draft);
}

export const boardSlice = createSlice({
  name: 'board',
  initialState,
  reducers: {
    boardOpened: (
      _,
      {
        payload,
      }: PayloadAction<{sessionId: string; flow: Flow; isPersistent: boolean}>,
    ) => ({...initialState, ...payload}),
    boardClosed: () => initialState,
    flowEdited(draft, {payload: flow}: PayloadAction<Flow>) {
      const state = unwrapDraft(draft);
      return state.flow && hasUndoableChange(state.flow, flow)
        ? {
            ...state,
            flow,
            undoStack: [takeSnapshot(state.flow), ...state.undoStack],
            redoStack: [],
          }
        : {...state, flow};
    },
    editUndone(draft, {payload: updatedAt}: PayloadAction<number>) {
      const state = unwrapDraft(draft);
      const [snapshot, ...undoStack] = state.undoStack;
      if (!state.flow || !snapshot) {
        return state;
      }
      return {
        ...state,
        flow: {...restoreSnapshot(state.flow, snapshot), updatedAt},
        undoStack,
        redoStack: [takeSnapshot(state.flow), ...state.redoStack],
      };
    },
    editRedone(draft, {payload: updatedAt}: PayloadAction<number>) {
      const state = unwrapDraft(draft);
      const [snapshot, ...redoStack] = state.redoStack;
      if (!state.flow || !snapshot) {
        return state;
      }
      return {
        ...state,
        flow: {...restoreSnapshot(state.flow, snapshot), updatedAt},
        redoStack,
        undoStack: [takeSnapshot(state.flow), ...state.undoStack],
      };
    },
  },
  extraReducers: builder =>
    builder.addCase(teamSaved, (state, {payload: team}) => {
      for (const content of [
        ...(state.flow ? [state.flow] : []),
        ...state.undoStack,
        ...state.redoStack,
      ]) {
        content.pieces = applyMembers(content.pieces, team.members);
      }
    }),
  selectors: {
    selectBoardFlow: state => state.flow,
    selectCanUndo: state => state.undoStack.length > 0,
    selectCanRedo: state => state.redoStack.length > 0,
  },
});

export const {boardOpened, boardClosed, flowEdited, editUndone, editRedone} =
  boardSlice.actions;
export const {selectBoardFlow, selectCanUndo, selectCanRedo} =
  boardSlice.selectors;
