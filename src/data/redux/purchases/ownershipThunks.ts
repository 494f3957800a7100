import {
  selectPreferences,
  updatePreferences,
} from 'src/data/redux/preferences/preferencesSlice';
import type {AppThunk} from 'src/data/redux/types';
import {
  listOwnedIds,
  reconcileOwnedIds,
  toPurchaseFlags,
  type ProductId,
} from 'src/domain/library/entitlement';

/** The purchase flags apply in memory, but writing them failed. */
export class FlagWriteError extends Error {
  constructor(cause: unknown) {
    super(`preferenceStorage.save rejected the purchase flags: ${cause}`);
    this.name = 'FlagWriteError';
  }
}

function saveOwnedIds(ownedIds: readonly ProductId[]): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      await dispatch(updatePreferences(toPurchaseFlags(ownedIds)));
    } catch (error) {
      throw new FlagWriteError(error);
    }
  };
}

/** Adds `productIds` to the owned products and writes the flags. */
export function grantProducts(
  productIds: readonly ProductId[],
): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      saveOwnedIds([
        ...listOwnedIds(selectPreferences(getState())),
        ...productIds,
      ]),
    );
}

/** Sets the flags to the result of `queryOwnedIds` and resolves to the owned ids. A failed query changes nothing. */
export function syncOwnership(
  queryOwnedIds: () => Promise<readonly ProductId[]>,
): AppThunk<Promise<ProductId[]>> {
  return async (dispatch, getState) => {
    const flagsAtQueryStart = selectPreferences(getState());
    const queriedIds = await queryOwnedIds();
    const currentFlags = selectPreferences(getState());
    const ownedIds = reconcileOwnedIds(
      queriedIds,
      flagsAtQueryStart,
      currentFlags,
    );
    const {unlimitedFlows, adsRemoved} = toPurchaseFlags(ownedIds);
    if (
      unlimitedFlows !== currentFlags.unlimitedFlows ||
      adsRemoved !== currentFlags.adsRemoved
    ) {
      await dispatch(saveOwnedIds(ownedIds));
    }
    return ownedIds;
  };
}
