import {createBilling} from './createBilling';

function buildPurchase(productId, overrides = {}) {
  return {
    productId,
    token: `${productId}-token`,
    isPending: false,
    isAcknowledged: true,
    ...overrides,
  };
}

function buildNativeError(code) {
  return Object.assign(new Error('store failure'), {code});
}

function setUpBilling() {
  const subscription = {remove: jest.fn()};
  const store = {
    getProducts: jest.fn().mockResolvedValue([]),
    purchaseProduct: jest.fn().mockResolvedValue([]),
    getPurchases: jest.fn().mockResolvedValue([]),
    restorePurchases: jest.fn().mockResolvedValue([]),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    onPurchasesChanged: jest.fn(() => subscription),
  };
  return {store, subscription, billing: createBilling(store)};
}

const NEW_PURCHASE = buildPurchase('remove_ads', {isAcknowledged: false});
const PENDING_PURCHASE = {...NEW_PURCHASE, isPending: true};
const NETWORK_ERROR = {name: 'BillingError', code: 'network'};
const UNAVAILABLE_ERROR = {name: 'BillingError', code: 'unavailable'};

describe('getProducts', () => {
  test('orders the products as PRODUCT_IDS does', async () => {
    const {store, billing} = setUpBilling();
    store.getProducts.mockResolvedValue([
      {id: 'remove_ads', displayPrice: '¥300'},
      {id: 'unlimited_flows', displayPrice: '¥900'},
    ]);
    expect(await billing.getProducts()).toEqual([
      {id: 'unlimited_flows', displayPrice: '¥900'},
      {id: 'remove_ads', displayPrice: '¥300'},
    ]);
  });

  test('rejects as unavailable when the store lists no product', async () => {
    const {billing} = setUpBilling();
    await expect(billing.getProducts()).rejects.toMatchObject(
      UNAVAILABLE_ERROR,
    );
  });

  test('rejects as unavailable for an unknown error code', async () => {
    const {store, billing} = setUpBilling();
    store.getProducts.mockRejectedValue(buildNativeError('EUNSPECIFIED'));
    await expect(billing.getProducts()).rejects.toMatchObject(
      UNAVAILABLE_ERROR,
    );
  });
});

describe('purchase', () => {
  test('returns the new product with those already owned', async () => {
    const {store, billing} = setUpBilling();
    store.purchaseProduct.mockResolvedValue([NEW_PURCHASE]);
    store.getPurchases.mockResolvedValue([buildPurchase('unlimited_flows')]);
    expect(await billing.purchase('remove_ads')).toEqual({
      status: 'purchased',
      ownedIds: ['unlimited_flows', 'remove_ads'],
    });
  });

  test('acknowledges the new purchase once', async () => {
    const {store, billing} = setUpBilling();
    store.purchaseProduct.mockResolvedValue([NEW_PURCHASE]);
    store.getPurchases.mockResolvedValue([NEW_PURCHASE]);
    await billing.purchase('remove_ads');
    expect(store.acknowledgePurchase.mock.calls).toEqual([
      ['remove_ads-token'],
    ]);
  });

  test('loses no product when the query after payment fails', async () => {
    const {store, billing} = setUpBilling();
    store.getPurchases.mockResolvedValue([buildPurchase('unlimited_flows')]);
    await billing.getOwnedIds();
    store.purchaseProduct.mockResolvedValue([NEW_PURCHASE]);
    store.getPurchases.mockRejectedValue(buildNativeError('network'));
    expect(await billing.purchase('remove_ads')).toEqual({
      status: 'purchased',
      ownedIds: ['unlimited_flows', 'remove_ads'],
    });
  });

  test('reports a payment that awaits approval as pending', async () => {
    const {store, billing} = setUpBilling();
    store.purchaseProduct.mockResolvedValue([PENDING_PURCHASE]);
    expect(await billing.purchase('remove_ads')).toEqual({status: 'pending'});
  });

  test('reports a dismissed sheet as cancelled', async () => {
    const {store, billing} = setUpBilling();
    store.purchaseProduct.mockRejectedValue(buildNativeError('cancelled'));
    expect(await billing.purchase('remove_ads')).toEqual({status: 'cancelled'});
  });

  test('reports a product that is already owned as purchased', async () => {
    const {store, billing} = setUpBilling();
    store.purchaseProduct.mockRejectedValue(buildNativeError('alreadyOwned'));
    store.getPurchases.mockResolvedValue([buildPurchase('remove_ads')]);
    expect(await billing.purchase('remove_ads')).toEqual({
      status: 'purchased',
      ownedIds: ['remove_ads'],
    });
  });

  test('reports a repeat of a pending purchase as pending', async () => {
    const {store, billing} = setUpBilling();
    store.purchaseProduct.mockRejectedValue(buildNativeError('alreadyOwned'));
    store.getPurchases.mockResolvedValue([PENDING_PURCHASE]);
    expect(await billing.purchase('remove_ads')).toEqual({status: 'pending'});
  });

  test('rejects with the network code when offline', async () => {
    const {store, billing} = setUpBilling();
    store.purchaseProduct.mockRejectedValue(buildNativeError('network'));
    await expect(billing.purchase('remove_ads')).rejects.toMatchObject(
      NETWORK_ERROR,
    );
  });

  test('rejects when the store succeeds without a purchase', async () => {
    const {billing} = setUpBilling();
    await expect(billing.purchase('remove_ads')).rejects.toMatchObject(
      UNAVAILABLE_ERROR,
    );
  });
});

describe('getOwnedIds', () => {
  test('excludes a pending purchase', async () => {
    const {store, billing} = setUpBilling();
    store.getPurchases.mockResolvedValue([PENDING_PURCHASE]);
    expect(await billing.getOwnedIds()).toEqual([]);
  });

  test('excludes an unknown product id', async () => {
    const {store, billing} = setUpBilling();
    store.getPurchases.mockResolvedValue([buildPurchase('season_pass')]);
    expect(await billing.getOwnedIds()).toEqual([]);
  });

  test('excludes a product after its refund', async () => {
    const {store, billing} = setUpBilling();
    store.purchaseProduct.mockResolvedValue([NEW_PURCHASE]);
    await billing.purchase('remove_ads');
    store.getPurchases.mockResolvedValue([]);
    expect(await billing.getOwnedIds()).toEqual([]);
  });

  test('rejects when the query fails, so that no entitlement is removed', async () => {
    const {store, billing} = setUpBilling();
    store.getPurchases.mockRejectedValue(buildNativeError('network'));
    await expect(billing.getOwnedIds()).rejects.toMatchObject(NETWORK_ERROR);
  });

  test('acknowledges only paid purchases that are unacknowledged', async () => {
    const {store, billing} = setUpBilling();
    store.getPurchases.mockResolvedValue([
      buildPurchase('unlimited_flows'),
      {...PENDING_PURCHASE, token: 'pending-token'},
      NEW_PURCHASE,
    ]);
    await billing.getOwnedIds();
    expect(store.acknowledgePurchase.mock.calls).toEqual([
      ['remove_ads-token'],
    ]);
  });

  test('includes a product whose acknowledgement fails', async () => {
    const {store, billing} = setUpBilling();
    store.getPurchases.mockResolvedValue([NEW_PURCHASE]);
    store.acknowledgePurchase.mockRejectedValue(buildNativeError('network'));
    expect(await billing.getOwnedIds()).toEqual(['remove_ads']);
  });
});

describe('restore', () => {
  test('returns the restored product ids', async () => {
    const {store, billing} = setUpBilling();
    store.restorePurchases.mockResolvedValue([buildPurchase('remove_ads')]);
    expect(await billing.restore()).toEqual(['remove_ads']);
  });

  test('keeps the owned products when sign-in is cancelled', async () => {
    const {store, billing} = setUpBilling();
    store.restorePurchases.mockRejectedValue(buildNativeError('cancelled'));
    store.getPurchases.mockResolvedValue([buildPurchase('remove_ads')]);
    expect(await billing.restore()).toEqual(['remove_ads']);
  });

  test('rejects with the network code when offline', async () => {
    const {store, billing} = setUpBilling();
    store.restorePurchases.mockRejectedValue(buildNativeError('network'));
    await expect(billing.restore()).rejects.toMatchObject(NETWORK_ERROR);
  });
});

describe('subscribe', () => {
  test('registers the listener for native purchase changes', () => {
    const {store, billing} = setUpBilling();
    const listener = jest.fn();
    billing.subscribe(listener);
    expect(store.onPurchasesChanged).toHaveBeenCalledWith(listener);
  });

  test('returns a function that removes the native subscription', () => {
    const {subscription, billing} = setUpBilling();
    const unsubscribe = billing.subscribe(jest.fn());
    unsubscribe();
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
