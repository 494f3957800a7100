import {
  DEFAULT_ENTITLEMENT,
  canCreateFlow,
  reconcileOwnedIds,
  toPurchaseFlags,
} from './entitlement';

const FREE = {unlimitedFlows: false, adsRemoved: false};
const ADS_REMOVED = {unlimitedFlows: false, adsRemoved: true};
const UNLIMITED = {unlimitedFlows: true, adsRemoved: true};

describe('canCreateFlow', () => {
  test('allows a free user a tenth flow', () => {
    expect(canCreateFlow(DEFAULT_ENTITLEMENT, 9)).toBe(true);
  });

  test('refuses a free user an eleventh flow', () => {
    expect(canCreateFlow(DEFAULT_ENTITLEMENT, 10)).toBe(false);
  });

  test('keeps the cap when only the ads are removed', () => {
    expect(canCreateFlow({...DEFAULT_ENTITLEMENT, ...ADS_REMOVED}, 10)).toBe(
      false,
    );
  });

  test('has no cap with unlimited flows', () => {
    expect(canCreateFlow({...DEFAULT_ENTITLEMENT, ...UNLIMITED}, 500)).toBe(
      true,
    );
  });
});

describe('toPurchaseFlags', () => {
  test('unlimited_flows removes the cap and the ads', () => {
    expect(toPurchaseFlags(['unlimited_flows'])).toEqual(UNLIMITED);
  });

  test('remove_ads removes only the ads', () => {
    expect(toPurchaseFlags(['remove_ads'])).toEqual(ADS_REMOVED);
  });
});

describe('reconcileOwnedIds', () => {
  test('adds a product that the store reports', () => {
    expect(reconcileOwnedIds(['remove_ads'], FREE, FREE)).toEqual([
      'remove_ads',
    ]);
  });

  test('drops only the refunded product', () => {
    expect(reconcileOwnedIds(['remove_ads'], UNLIMITED, UNLIMITED)).toEqual([
      'remove_ads',
    ]);
  });

  test('keeps a product that was bought during the query', () => {
    expect(reconcileOwnedIds([], FREE, ADS_REMOVED)).toEqual(['remove_ads']);
  });

  test('omits a product that was refunded during the query', () => {
    expect(reconcileOwnedIds(['unlimited_flows'], UNLIMITED, FREE)).toEqual([]);
  });
});
