import {FlagWriteError} from 'src/data/redux/purchases/ownershipThunks';
import {BillingError, type BillingErrorCode} from 'src/services/Billing';

export type PurchaseFailureCode = BillingErrorCode | 'flagWrite';

export function getFailureCode(error: unknown): PurchaseFailureCode {
  if (error instanceof FlagWriteError) {
    return 'flagWrite';
  }
  return error instanceof BillingError ? error.code : 'unavailable';
}
