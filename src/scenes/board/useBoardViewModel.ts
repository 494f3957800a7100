import {useCallback} from 'react';
import {useAppDispatch} from 'src/data/redux/hooks';
import {loadFlows} from 'src/data/redux/library/itemThunks';
import type {Flow} from 'src/domain/flow/types';
import {useAsyncLoad} from 'src/features/storage/useAsyncLoad';
import {useAppNavigation} from 'src/navigation/routes';
import {useOpenFlow} from './useOpenFlow';

interface BoardViewModel {
  /** Null until the flow has loaded. */
  readonly flow: Flow | null;
  readonly hasLoadError: boolean;
  retryLoad(): void;
  goBack(): void;
}

export function useBoardViewModel(flowId: string): BoardViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const loadFlow = useCallback(async () => {
    const [flow] = await dispatch(loadFlows([flowId]));
    if (!flow) {
      throw new Error(`flowId "${flowId}" does not match a readable flow`);
    }
    return flow;
  }, [dispatch, flowId]);
  const {value, status, retry} = useAsyncLoad(loadFlow);
  return {
    flow: useOpenFlow(value, true),
    hasLoadError: status === 'error',
    retryLoad: retry,
    goBack: navigation.goBack,
  };
}
