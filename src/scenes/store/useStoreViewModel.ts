import {useCallback} from 'react';
import {useAppDispatch} from 'src/data/redux/hooks';
import {countOwnFlows} from 'src/data/redux/library/itemThunks';
import {
  usePurchases,
  type Purchases,
} from 'src/features/purchases/usePurchases';
import {useAsyncLoad} from 'src/features/storage/useAsyncLoad';

interface StoreViewModel {
  readonly purchases: Purchases;
  readonly isUnlimited: boolean;
  /** Null while the count is loading or unreadable, which does not prevent a purchase. */
  readonly ownFlowCount: number | null;
}

export function useStoreViewModel(): StoreViewModel {
  const dispatch = useAppDispatch();
  const purchases = usePurchases();
  const flowCount = useAsyncLoad(
    useCallback(() => dispatch(countOwnFlows()), [dispatch]),
  );
  return {
    purchases,
    isUnlimited: purchases.offers.unlimited_flows.status === 'owned',
    ownFlowCount: flowCount.value ?? null,
  };
}
