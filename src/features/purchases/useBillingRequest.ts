import {useRef, useState} from 'react';
import {useAppDispatch} from 'src/data/redux/hooks';
import {grantProducts} from 'src/data/redux/purchases/ownershipThunks';
import type {ProductId} from 'src/domain/library/entitlement';
import {getFailureCode, type PurchaseFailureCode} from './getFailureCode';

/** A product id stands for the purchase of that product. */
type RequestName = ProductId | 'restore' | 'flagWrite';

export interface PurchaseFailure {
  readonly code: PurchaseFailureCode;
  retry(): void;
}

interface BillingRequest {
  readonly activeRequest: RequestName | null;
  readonly failure: PurchaseFailure | null;
  /** Ignores the call while another request runs. */
  runRequest(name: RequestName, task: () => Promise<void>): Promise<void>;
}

export function useBillingRequest(): BillingRequest {
  const dispatch = useAppDispatch();
  const [activeRequest, setActiveRequest] = useState<RequestName | null>(null);
  const [failure, setFailure] = useState<PurchaseFailure | null>(null);
  // The second tap of a double tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runRequest(
    name: RequestName,
    task: () => Promise<void>,
  ): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setActiveRequest(name);
    setFailure(null);
    try {
      await task();
    } catch (error) {
      const code = getFailureCode(error);
      setFailure({
        code,
        retry:
          code === 'flagWrite' ? retryFlagWrite : () => runRequest(name, task),
      });
    } finally {
      isRunningRef.current = false;
      setActiveRequest(null);
    }
  }

  function retryFlagWrite(): void {
    runRequest('flagWrite', () => dispatch(grantProducts([])));
  }

  return {activeRequest, failure, runRequest};
}
