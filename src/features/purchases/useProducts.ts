import {useCallback} from 'react';
import {useAsyncLoad} from 'src/features/storage/useAsyncLoad';
import type {Billing, Product} from 'src/services/Billing';
import {useServices} from 'src/services/ServicesContext';
import {getFailureCode, type PurchaseFailureCode} from './getFailureCode';

interface ProductResult {
  readonly products: readonly Product[];
  readonly failureCode: PurchaseFailureCode | null;
}

interface ProductQuery extends ProductResult {
  readonly isLoading: boolean;
  retry(): void;
}

async function loadProducts(billing: Billing): Promise<ProductResult> {
  try {
    return {products: await billing.getProducts(), failureCode: null};
  } catch (error) {
    return {products: [], failureCode: getFailureCode(error)};
  }
}

export function useProducts(): ProductQuery {
  const {billing} = useServices();
  const {status, value, retry} = useAsyncLoad(
    useCallback(() => loadProducts(billing), [billing]),
  );
  return {
    products: value?.products ?? [],
    failureCode: value?.failureCode ?? null,
    isLoading: status === 'loading',
    retry,
  };
}
