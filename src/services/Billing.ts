import type {ProductId} from 'src/domain/library/entitlement';
import type {Unsubscribe} from './Unsubscribe';

export interface Product {
  readonly id: ProductId;
  /** Formatted by the store, in the user's currency. */
  readonly displayPrice: string;
}

export type PurchaseResult =
  | {readonly status: 'purchased'; readonly ownedIds: readonly ProductId[]}
  | {readonly status: 'pending' | 'cancelled'};

export type BillingErrorCode = 'network' | 'unavailable';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** The app store's billing. Every promise rejects with a BillingError on failure. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Buying a product that is already owned resolves as "purchased". */
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Returns the owned product ids. It may ask the user to sign in to the store. */
  restore(): Promise<ProductId[]>;
  /** Returns the owned product ids without any prompt. */
  getOwnedIds(): Promise<ProductId[]>;
  /** Calls `listener` when ownership changes outside purchase(): an approved pending purchase or a refund. */
  subscribe(listener: () => void): Unsubscribe;
}
