import {PRODUCT_IDS, type ProductId} from 'src/domain/library/entitlement';
import {BillingError, type Billing} from 'src/services/Billing';
import type {Spec, StorePurchase} from './specs/NativeBilling';

/** The rejection value of a native promise. */
interface NativeError {
  readonly code?: string;
  readonly message: string;
}

function throwBillingError({code, message}: NativeError): never {
  throw new BillingError(code === 'network' ? code : 'unavailable', message);
}

function selectOwnedIds(purchases: readonly StorePurchase[]): ProductId[] {
  return PRODUCT_IDS.filter(id =>
    purchases.some(({productId, isPending}) => productId === id && !isPending),
  );
}

export function createBilling(store: Spec): Billing {
  let knownPurchases: StorePurchase[] = [];

  /** Google refunds a purchase that stays unacknowledged for three days, so every query retries. */
  async function recordPurchases(
    purchases: StorePurchase[],
  ): Promise<ProductId[]> {
    knownPurchases = purchases;
    const tokens = purchases
      .filter(({isPending, isAcknowledged}) => !isPending && !isAcknowledged)
      .map(({token}) => token);
    await Promise.allSettled(
      [...new Set(tokens)].map(token => store.acknowledgePurchase(token)),
    );
    return selectOwnedIds(purchases);
  }

  function getOwnedIds(): Promise<ProductId[]> {
    return store.getPurchases().then(recordPurchases, throwBillingError);
  }

  /** Resolves to null if the user cancels. */
  function requestPurchase(
    productId: ProductId,
  ): Promise<StorePurchase[] | null> {
    return store.purchaseProduct(productId).catch((error: NativeError) => {
      if (error.code === 'cancelled') {
        return null;
      }
      if (error.code === 'alreadyOwned') {
        return store.getPurchases().catch(throwBillingError);
      }
      return throwBillingError(error);
    });
  }

  return {
    async getProducts() {
      const products = await store
        .getProducts(PRODUCT_IDS)
        .catch(throwBillingError);
      if (products.length === 0) {
        throw new BillingError(
          'unavailable',
          `the store lists none of the product ids ${PRODUCT_IDS.join(', ')}`,
        );
      }
      return PRODUCT_IDS.flatMap(id => {
        const product = products.find(candidate => candidate.id === id);
        return product ? [{id, displayPrice: product.displayPrice}] : [];
      });
    },

    async purchase(productId) {
      const newPurchases = await requestPurchase(productId);
      if (!newPurchases) {
        return {status: 'cancelled'};
      }
      // The user has paid by now, so a query that fails or lags must not fail the purchase.
      const queriedPurchases = await store
        .getPurchases()
        .catch(() => knownPurchases);
      const purchases = [...queriedPurchases, ...newPurchases];
      const ownedIds = await recordPurchases(purchases);
      if (ownedIds.includes(productId)) {
        return {status: 'purchased', ownedIds};
      }
      if (purchases.some(purchase => purchase.productId === productId)) {
        return {status: 'pending'};
      }
      throw new BillingError(
        'unavailable',
        `the store reported no purchase of productId "${productId}"`,
      );
    },

    // Dismissing the sign-in prompt leaves the purchases that the device already holds.
    restore: () =>
      store
        .restorePurchases()
        .then(recordPurchases, (error: NativeError) =>
          error.code === 'cancelled' ? getOwnedIds() : throwBillingError(error),
        ),

    getOwnedIds,

    subscribe(listener) {
      const subscription = store.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
  };
}
