import {saveDrafts} from 'src/data/redux/drafts/autosave';
import {teamSaved} from 'src/data/redux/events';
import {countOwnFlows} from 'src/data/redux/library/itemThunks';
import {refreshQueries} from 'src/data/redux/library/libraryApi';
import {selectPreferences} from 'src/data/redux/preferences/preferencesSlice';
import type {AppThunk} from 'src/data/redux/types';
import type {Library} from 'src/domain/backup/library';
import {planRestore, type RestorePlan} from 'src/domain/backup/planRestore';
import {readLibrary} from './readLibrary';

function loadRestorePlan(backup: Library): AppThunk<Promise<RestorePlan>> {
  return async (dispatch, getState) => {
    const {library, unreadableItems} = await dispatch(readLibrary());
    return planRestore(backup, {
      library,
      unreadableIds: new Set(unreadableItems.map(({id}) => id)),
      ownFlowCount: await dispatch(countOwnFlows()),
      entitlement: selectPreferences(getState()),
    });
  };
}

/** Returns what restoreBackup would change, and writes nothing. */
export function previewRestore(
  backup: Library,
): AppThunk<Promise<RestorePlan>> {
  return (dispatch, _getState, {enqueueWrite}) =>
    enqueueWrite(() => dispatch(loadRestorePlan(backup)));
}

/** Merges `backup` into the library in one transaction. Rejects if a read or a write fails. */
export function restoreBackup(backup: Library): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {repositories, enqueueWrite}) => {
    // A pending draft would overwrite its restored version, and a restored note may refer to a drafted flow.
    if (!(await dispatch(saveDrafts()))) {
      throw new Error('the drafts could not be saved before the restore');
    }
    await enqueueWrite(async () => {
      // The library may have changed since the preview, so the plan is computed again.
      const {changes} = await dispatch(loadRestorePlan(backup));
      await repositories.saveBatch(changes);
      if (changes.team) {
        dispatch(teamSaved(changes.team));
      }
      await dispatch(refreshQueries());
    });
  };
}
