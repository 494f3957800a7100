import type {ProductId} from 'src/domain/library/entitlement';
import {BillingError, type Billing, type Product} from 'src/services/Billing';
import {createEmitter} from 'src/services/createEmitter';
import {getSwitchKey, readSwitch, type SwitchValue} from './switches';

const PRODUCTS: Product[] = [
  {id: 'unlimited_flows', displayPrice: '$5.99'},
  {id: 'remove_ads', displayPrice: '$1.99'},
];

/** The purchases that the app store has on record, apart from the app's own flags. */
export interface StoreAccount {
  readonly ownedIds: readonly ProductId[];
  readonly pendingIds: readonly ProductId[];
}

export const STORE_ACCOUNT_KEY = 'preview.storeAccount';
const EMPTY_ACCOUNT: StoreAccount = {ownedIds: [], pendingIds: []};

interface FakeBillingOptions {
  readonly initialAccount?: StoreAccount;
  readonly onAccountChange?: (account: StoreAccount) => void;
}

export interface FakeBilling extends Billing {
  /** Applies the current outcome to the account, and emits the event if ownership changed. */
  notifyOutcomeChanged(): void;
}

function mergeIds(
  first: readonly ProductId[],
  second: readonly ProductId[],
): ProductId[] {
  return [...new Set([...first, ...second])];
}

/** "succeeds" approves the pending purchases, "cancelled" declines them, and "refunded" revokes all. */
function applyOutcome(
  account: StoreAccount,
  outcome: SwitchValue<'billing'>,
): StoreAccount {
  switch (outcome) {
    case 'succeeds':
      return {
        ownedIds: mergeIds(account.ownedIds, account.pendingIds),
        pendingIds: [],
      };
    case 'cancelled':
      return {...account, pendingIds: []};
    case 'refunded':
      return EMPTY_ACCOUNT;
    default:
      return account;
  }
}

export function createFakeBilling(
  getOutcome: () => SwitchValue<'billing'>,
  {initialAccount = EMPTY_ACCOUNT, onAccountChange}: FakeBillingOptions = {},
): FakeBilling {
  const {emit, subscribe} = createEmitter();
  let account = initialAccount;

  // A query must not write an unchanged account over one that a test has seeded for the next page load.
  function updateAccount(changes: Partial<StoreAccount>): void {
    const nextAccount = {...account, ...changes};
    if (JSON.stringify(nextAccount) !== JSON.stringify(account)) {
      account = nextAccount;
      onAccountChange?.(account);
    }
  }

  function connectToStore(): void {
    const outcome = getOutcome();
    if (outcome === 'no network' || outcome === 'unavailable') {
      throw new BillingError(
        outcome === 'no network' ? 'network' : 'unavailable',
        `the billing switch is "${outcome}"`,
      );
    }
    updateAccount(applyOutcome(account, outcome));
  }

  async function getOwnedIds(): Promise<ProductId[]> {
    connectToStore();
    return [...account.ownedIds];
  }

  return {
    async getProducts() {
      connectToStore();
      return PRODUCTS;
    },
    async purchase(productId) {
      connectToStore();
      const outcome = account.ownedIds.includes(productId)
        ? 'succeeds'
        : getOutcome();
      if (outcome === 'cancelled') {
        return {status: 'cancelled'};
      }
      if (outcome === 'pending') {
        updateAccount({pendingIds: mergeIds(account.pendingIds, [productId])});
        return {status: 'pending'};
      }
      updateAccount({ownedIds: mergeIds(account.ownedIds, [productId])});
      return {status: 'purchased', ownedIds: account.ownedIds};
    },
    restore: getOwnedIds,
    getOwnedIds,
    subscribe,
    notifyOutcomeChanged() {
      const previousOwnedCount = account.ownedIds.length;
      updateAccount(applyOutcome(account, getOutcome()));
      if (account.ownedIds.length !== previousOwnedCount) {
        emit();
      }
    },
  };
}

/** Follows the billing switch, and keeps the account in localStorage so that it survives a reload. */
export function createPreviewBilling(): Billing {
  const storedJson = localStorage.getItem(STORE_ACCOUNT_KEY);
  const billing = createFakeBilling(() => readSwitch('billing'), {
    initialAccount:
      storedJson === null ? EMPTY_ACCOUNT : JSON.parse(storedJson),
    onAccountChange: account =>
      localStorage.setItem(STORE_ACCOUNT_KEY, JSON.stringify(account)),
  });
  window.addEventListener('storage', ({key}) => {
    if (key === getSwitchKey('billing')) {
      billing.notifyOutcomeChanged();
    }
  });
  return billing;
}
