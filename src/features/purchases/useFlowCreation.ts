import {useRef} from 'react';
import {useToast} from 'src/components/Toast';
import {useAppDispatch} from 'src/data/redux/hooks';
import {addOwnFlow, countOwnFlows} from 'src/data/redux/library/itemThunks';
import {selectPreferences} from 'src/data/redux/preferences/preferencesSlice';
import type {AppThunk} from 'src/data/redux/types';
import type {Flow} from 'src/domain/flow/types';
import {canCreateFlow} from 'src/domain/library/entitlement';
import {useTranslation} from 'src/i18n';
import {useUpgradeSheet, type UpgradeSheetProps} from './useUpgradeSheet';

/** At the flow cap, both calls open the upgrade sheet and resolve to false. A call made during another resolves to false. */
export interface FlowCreation {
  /** Resolves to whether `flow` was added. */
  requestFlow(flow: Flow): Promise<boolean>;
  /** Resolves to whether another flow may be added. */
  requireFreeSlot(): Promise<boolean>;
  /** The props of the UpgradeSheet that the caller renders. */
  readonly upgradeSheet: UpgradeSheetProps;
}

function checkFreeSlot(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const ownFlowCount = await dispatch(countOwnFlows());
    return canCreateFlow(selectPreferences(getState()), ownFlowCount);
  };
}

export function useFlowCreation(): FlowCreation {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {upgradeSheet, openUpgradeSheet} = useUpgradeSheet('flowLimit');
  const isPendingRef = useRef(false);

  /** `request` resolves to false at the cap. */
  async function runRequest(
    request: AppThunk<Promise<boolean>>,
    errorMessage: string,
  ): Promise<boolean> {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    try {
      const isAllowed = await dispatch(request);
      if (!isAllowed) {
        openUpgradeSheet();
      }
      return isAllowed;
    } catch {
      showToast(errorMessage);
      return false;
    } finally {
      isPendingRef.current = false;
    }
  }

  return {
    requestFlow: flow => runRequest(addOwnFlow(flow), t('common.saveFailed')),
    requireFreeSlot: () =>
      runRequest(checkFreeSlot(), t('purchases.countFailed')),
    upgradeSheet,
  };
}
