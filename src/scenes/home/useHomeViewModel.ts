import type {Flow} from 'src/domain/flow/types';
import {UNFILTERED_QUERY} from 'src/domain/library/query';
import {useFlowList, type PagedList} from 'src/features/library/useItemList';
import {useAppNavigation} from 'src/navigation/routes';

interface HomeViewModel {
  readonly flows: PagedList<Flow>;
  openFlow(flow: Flow): void;
  openNewFlow(): void;
}

export function useHomeViewModel(): HomeViewModel {
  const navigation = useAppNavigation();
  return {
    flows: useFlowList(UNFILTERED_QUERY),
    openFlow: flow => navigation.navigate('Board', {flowId: flow.id}),
    openNewFlow: () => navigation.navigate('NewFlow'),
  };
}
