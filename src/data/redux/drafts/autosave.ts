import {
  createListenerMiddleware,
  isAnyOf,
  type Middleware,
} from '@reduxjs/toolkit';
import throttle from 'lodash.throttle';
import {refreshQueries} from 'src/data/redux/library/libraryApi';
import type {AppDispatch, AppThunk, RootState} from 'src/data/redux/types';
import {
  draftsSaveFailed,
  draftsSaved,
  flowDrafted,
  noteDrafted,
} from './draftsSlice';

const AUTOSAVE_INTERVAL_MS = 250;

/** Returns the ids of the written drafts that were not edited again during the write. */
function listUnchangedIds(
  written: Readonly<Record<string, object>>,
  current: Readonly<Record<string, object>>,
): string[] {
  return Object.keys(written).filter(id => written[id] === current[id]);
}

/** Writes every draft in one transaction. Resolves to false, keeping the drafts, if the write fails. */
export function saveDrafts(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, {repositories, enqueueWrite}) =>
    enqueueWrite(async () => {
      const written = getState().drafts;
      const flows = Object.values(written.flows);
      const notes = Object.values(written.notes);
      if (flows.length + notes.length === 0) {
        return true;
      }
      try {
        await repositories.saveBatch({flows, notes});
      } catch {
        dispatch(draftsSaveFailed());
        return false;
      }
      // The drafts hide stale query results, so they are dropped only after the queries are refreshed.
      await dispatch(
        refreshQueries([
          ...(flows.length > 0 ? ['Flow' as const] : []),
          ...(notes.length > 0 ? ['Note' as const] : []),
        ]),
      );
      const current = getState().drafts;
      dispatch(
        draftsSaved({
          flowIds: listUnchangedIds(written.flows, current.flows),
          noteIds: listUnchangedIds(written.notes, current.notes),
        }),
      );
      return true;
    });
}

export function createAutosaveMiddleware(): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  const requestSave = throttle(
    (dispatch: AppDispatch) => dispatch(saveDrafts()),
    AUTOSAVE_INTERVAL_MS,
  );
  listener.startListening({
    matcher: isAnyOf(flowDrafted, noteDrafted),
    effect: (_, {dispatch}) => {
      requestSave(dispatch);
    },
  });
  return listener.middleware;
}
