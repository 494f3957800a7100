import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useAppSelector} from 'src/data/redux/hooks';
import {itemsApi} from 'src/data/redux/library/itemsApi';
import {selectOwnFlowDraftIds} from 'src/data/redux/library/itemSelectors';
import {selectPreferences} from 'src/data/redux/preferences/preferencesSlice';
import {useAppNavigation} from 'src/navigation/routes';

interface HomeHeaderViewModel {
  /** Null with unlimited flows, and until the count has loaded. */
  readonly ownFlowCount: number | null;
  openStore(): void;
  openTeam(): void;
  openSettings(): void;
}

function useOwnFlowCount(): number | null {
  const {unlimitedFlows} = useAppSelector(selectPreferences);
  const draftIds = useAppSelector(selectOwnFlowDraftIds, shallowEqual);
  const {currentData: storedCount} = itemsApi.useCountOwnFlowsQuery(
    unlimitedFlows ? skipToken : draftIds,
  );
  // The previous total stays on screen while the count that excludes the current drafts loads.
  const [totalCount, setTotalCount] = useState<number | null>(null);
  if (
    storedCount !== undefined &&
    storedCount + draftIds.length !== totalCount
  ) {
    setTotalCount(storedCount + draftIds.length);
  }
  return unlimitedFlows ? null : totalCount;
}

export function useHomeHeaderViewModel(): HomeHeaderViewModel {
  const navigation = useAppNavigation();
  return {
    ownFlowCount: useOwnFlowCount(),
    openStore: () => navigation.navigate('Store'),
    openTeam: () => navigation.navigate('Team'),
    openSettings: () => navigation.navigate('Settings'),
  };
}
