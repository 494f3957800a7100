import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type StoreProduct = {
  id: string;
  displayPrice: string;
};

export type StorePurchase = {
  productId: string;
  /** The Play purchase token or the StoreKit transaction id. */
  token: string;
  isPending: boolean;
  isAcknowledged: boolean;
};

/** A rejection's `code` is "cancelled", "alreadyOwned", "network" or "unavailable". */
export interface Spec extends TurboModule {
  getProducts(productIds: ReadonlyArray<string>): Promise<StoreProduct[]>;
  /** Shows the store's purchase sheet and resolves to the purchases that it made. */
  purchaseProduct(productId: string): Promise<StorePurchase[]>;
  /** Returns the purchases that have not been refunded, without any prompt. */
  getPurchases(): Promise<StorePurchase[]>;
  /** As getPurchases, but StoreKit first synchronises with the App Store, which may prompt. */
  restorePurchases(): Promise<StorePurchase[]>;
  /** Acknowledges a Play purchase or finishes a StoreKit transaction. */
  acknowledgePurchase(token: string): Promise<void>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
