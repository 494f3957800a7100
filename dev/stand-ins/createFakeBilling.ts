import type {ProductId} from 'src/domain/library/entitlement';
import {BillingError, type Billing, type Product} from 'src/services/Billing';
import {createEmitter} from 'src/services/createEmitter';
import {readSwitch, type SwitchValue} from './switches';

const PRODUCTS: Product[] = [
  {id: 'unlimited_flows', displayPrice: '$5.99'},
  {id: 'remove_ads', displayPrice: '$1.99'},
];

export function createFakeBilling(
  getOutcome: () => SwitchValue<'billing'>,
): Billing {
  const ownedIds = new Set<ProductId>();

  async function requireStore(): Promise<void> {
    if (getOutcome() === 'no network') {
      throw new BillingError('network', 'the billing switch is "no network"');
    }
  }

  const getOwnedIds = (): Promise<ProductId[]> =>
    requireStore().then(() => [...ownedIds]);

  return {
    getProducts: () => requireStore().then(() => PRODUCTS),
    async purchase(productId) {
      await requireStore();
      const outcome = getOutcome();
      return outcome === 'cancelled' || outcome === 'pending'
        ? {status: outcome}
        : {status: 'purchased', ownedIds: [...ownedIds.add(productId)]};
    },
    restore: getOwnedIds,
    getOwnedIds,
    subscribe: createEmitter().subscribe,
  };
}

export function createPreviewBilling(): Billing {
  return createFakeBilling(() => readSwitch('billing'));
}
