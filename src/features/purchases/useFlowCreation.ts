import {useRef} from 'react';
import {useToast} from 'src/components/Toast';
import {useAppDispatch} from 'src/data/redux/hooks';
import {addOwnFlow} from 'src/data/redux/library/itemThunks';
import type {Flow} from 'src/domain/flow/types';
import {useTranslation} from 'src/i18n';

export interface FlowCreation {
  /** Adds `flow` unless the cap forbids it or another creation is in progress. Resolves to whether it was added. */
  requestFlow(flow: Flow): Promise<boolean>;
}

export function useFlowCreation(): FlowCreation {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isPendingRef = useRef(false);

  async function requestFlow(flow: Flow): Promise<boolean> {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    try {
      return await dispatch(addOwnFlow(flow));
    } catch {
      showToast(t('common.saveFailed'));
      return false;
    } finally {
      isPendingRef.current = false;
    }
  }

  return {requestFlow};
}
