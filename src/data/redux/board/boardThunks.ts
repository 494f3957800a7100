import type {UnknownAction} from '@reduxjs/toolkit';
import {saveDrafts} from 'src/data/redux/drafts/autosave';
import {flowDrafted} from 'src/data/redux/drafts/draftsSlice';
import type {AppThunk} from 'src/data/redux/types';
import {
  isRejection,
  type EditResult,
  type FlowEdit,
} from 'src/domain/editor/rejection';
import type {Flow} from 'src/domain/flow/types';
import {
  boardClosed,
  editRedone,
  editUndone,
  flowEdited,
  selectBoardFlow,
} from './boardSlice';

/** Dispatches `action`, hands the resulting flow to autosave and returns it. */
function commitChange(action: UnknownAction): AppThunk<Flow | null> {
  return (dispatch, getState) => {
    dispatch(action);
    const {flow, isPersistent} = getState().board;
    if (flow && isPersistent) {
      dispatch(flowDrafted(flow));
    }
    return flow;
  };
}

/** Applies `edit` to the open flow. Returns null if the Board has closed in the meantime. */
export function editFlow(edit: FlowEdit): AppThunk<EditResult | null> {
  return (dispatch, getState) => {
    const flow = selectBoardFlow(getState());
    const result = flow && edit(flow);
    return !result || isRejection(result)
      ? result
      : dispatch(commitChange(flowEdited({...result, updatedAt: Date.now()})));
  };
}

export function undoEdit(): AppThunk<Flow | null> {
  return commitChange(editUndone(Date.now()));
}

export function redoEdit(): AppThunk<Flow | null> {
  return commitChange(editRedone(Date.now()));
}

/** Clears the history of `sessionId`, unless another session has replaced it, and writes pending edits at once. */
export function closeBoard(sessionId: string): AppThunk {
  return (dispatch, getState) => {
    if (getState().board.sessionId === sessionId) {
      dispatch(boardClosed());
    }
    dispatch(saveDrafts());
  };
}
