import {countOwnFlows} from 'src/data/redux/library/itemThunks';
import {selectPreferences} from 'src/data/redux/preferences/preferencesSlice';
import type {AppThunk} from 'src/data/redux/types';
import type {Flow} from 'src/domain/flow/types';
import {canCreateFlow} from 'src/domain/library/entitlement';
import {UNFILTERED_QUERY} from 'src/domain/library/query';
import {
  createTutorialFlow,
  isResumableTutorial,
} from 'src/domain/tutorial/tutorial';
import type {PageRange} from 'src/repositories';

/** Before the tutorial is done, only imported flows can be newer than its own. */
const RECENT_FLOWS: PageRange = {offset: 0, limit: 200};

export interface TutorialSetup {
  readonly flow: Flow;
  readonly isPersistent: boolean;
}

/** Resumes an interrupted tutorial or starts a new one. A replay is never stored. */
export function loadTutorial(title: string): AppThunk<Promise<TutorialSetup>> {
  return async (dispatch, getState, {repositories}) => {
    const preferences = selectPreferences(getState());
    if (preferences.tutorialDone) {
      return {flow: createTutorialFlow(title), isPersistent: false};
    }
    const {items} = await repositories.flows.list(
      UNFILTERED_QUERY,
      RECENT_FLOWS,
    );
    const resumedFlow = items.find(isResumableTutorial);
    return resumedFlow
      ? {flow: resumedFlow, isPersistent: true}
      : {
          flow: createTutorialFlow(title),
          isPersistent: canCreateFlow(
            preferences,
            await dispatch(countOwnFlows()),
          ),
        };
  };
}
