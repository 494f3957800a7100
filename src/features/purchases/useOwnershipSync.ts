import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useAppDispatch} from 'src/data/redux/hooks';
import {syncOwnership} from 'src/data/redux/purchases/ownershipThunks';
import {useServices} from 'src/services/ServicesContext';

/**
 * Follows the store's ownership at launch, on foregrounding and on the billing event. Called once by
 * the navigator, after the stored entitlement has loaded.
 */
export function useOwnershipSync(): void {
  const dispatch = useAppDispatch();
  const {billing} = useServices();

  useEffect(() => {
    function refreshOwnership(): void {
      // Being offline is normal, and the store reports an unwritten purchase again at the next launch.
      dispatch(syncOwnership(() => billing.getOwnedIds())).catch(
        () => undefined,
      );
    }

    const unsubscribeFromBilling = billing.subscribe(refreshOwnership);
    const appStateSubscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        refreshOwnership();
      }
    });
    refreshOwnership();
    return () => {
      unsubscribeFromBilling();
      appStateSubscription.remove();
    };
  }, [billing, dispatch]);
}
