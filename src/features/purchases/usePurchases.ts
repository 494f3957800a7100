import {useState} from 'react';
import {useToast} from 'src/components/Toast';
import {useAppDispatch} from 'src/data/redux/hooks';
import {
  grantProducts,
  syncOwnership,
} from 'src/data/redux/purchases/ownershipThunks';
import type {ProductId} from 'src/domain/library/entitlement';
import {useTranslation} from 'src/i18n';
import {useServices} from 'src/services/ServicesContext';
import {useBillingRequest, type PurchaseFailure} from './useBillingRequest';
import {useOwnedIds} from './useOwnedIds';
import {useProducts} from './useProducts';

export type OfferStatus =
  'loading' | 'unavailable' | 'available' | 'purchasing' | 'pending' | 'owned';

export interface Offer {
  readonly status: OfferStatus;
  readonly displayPrice: string | null;
  readonly canPurchase: boolean;
  startPurchase(): void;
}

export interface Purchases {
  readonly offers: Readonly<Record<ProductId, Offer>>;
  readonly failure: PurchaseFailure | null;
  readonly isBusy: boolean;
  readonly isRestoring: boolean;
  startRestore(): void;
}

export function usePurchases(): Purchases {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {billing} = useServices();
  const ownedIds = useOwnedIds();
  const productQuery = useProducts();
  const {activeRequest, failure, runRequest} = useBillingRequest();
  // Not persisted: the stores send no event for a declined purchase, so it must be offered again.
  const [pendingIds, setPendingIds] = useState<readonly ProductId[]>([]);

  async function purchaseProduct(productId: ProductId): Promise<void> {
    const result = await billing.purchase(productId);
    if (result.status === 'purchased') {
      await dispatch(grantProducts(result.ownedIds));
      showToast(t(`purchases.products.${productId}.purchased`));
    } else if (result.status === 'pending') {
      setPendingIds(ids => [...ids, productId]);
    } else {
      showToast(t('purchases.cancelled'));
    }
  }

  async function restorePurchases(): Promise<void> {
    const restoredIds = await dispatch(syncOwnership(() => billing.restore()));
    showToast(
      t(
        restoredIds.length > 0
          ? 'purchases.restored'
          : 'purchases.nothingToRestore',
      ),
    );
  }

  function getOfferStatus(
    productId: ProductId,
    hasPrice: boolean,
  ): OfferStatus {
    if (ownedIds.includes(productId)) {
      return 'owned';
    }
    if (pendingIds.includes(productId)) {
      return 'pending';
    }
    if (activeRequest === productId) {
      return 'purchasing';
    }
    if (productQuery.isLoading) {
      return 'loading';
    }
    return hasPrice ? 'available' : 'unavailable';
  }

  function buildOffer(productId: ProductId): Offer {
    const product = productQuery.products.find(({id}) => id === productId);
    const status = getOfferStatus(productId, product !== undefined);
    return {
      status,
      displayPrice: product?.displayPrice ?? null,
      canPurchase: status === 'available' && activeRequest === null,
      startPurchase: () =>
        runRequest(productId, () => purchaseProduct(productId)),
    };
  }

  const offers = {
    unlimited_flows: buildOffer('unlimited_flows'),
    remove_ads: buildOffer('remove_ads'),
  };
  const isPriceMissing = Object.values(offers).some(
    ({status}) => status === 'unavailable',
  );
  // A store omits a product that it does not sell to this account, and reports no error.
  const priceFailure: PurchaseFailure | null = isPriceMissing
    ? {
        code: productQuery.failureCode ?? 'unavailable',
        retry: productQuery.retry,
      }
    : null;

  return {
    offers,
    failure: failure ?? priceFailure,
    isBusy: activeRequest !== null,
    isRestoring: activeRequest === 'restore',
    startRestore: () => runRequest('restore', restorePurchases),
  };
}
