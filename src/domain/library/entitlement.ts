import {MAX_FREE_FLOW_COUNT} from 'src/domain/limits';

export const PRODUCT_IDS = ['unlimited_flows', 'remove_ads'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface PurchaseFlags {
  readonly unlimitedFlows: boolean;
  readonly adsRemoved: boolean;
}

export interface Entitlement extends PurchaseFlags {
  readonly tutorialDone: boolean;
}

export const DEFAULT_ENTITLEMENT: Entitlement = {
  unlimitedFlows: false,
  adsRemoved: false,
  tutorialDone: false,
};

/** Decides the flow cap. `ownFlowCount` excludes received flows. */
export function canCreateFlow(
  entitlement: Entitlement,
  ownFlowCount: number,
): boolean {
  return entitlement.unlimitedFlows || ownFlowCount < MAX_FREE_FLOW_COUNT;
}

/** "unlimited_flows" includes "remove_ads". */
function isProductOwned(flags: PurchaseFlags, productId: ProductId): boolean {
  return (
    flags.unlimitedFlows || (productId === 'remove_ads' && flags.adsRemoved)
  );
}

export function listOwnedIds(flags: PurchaseFlags): ProductId[] {
  return PRODUCT_IDS.filter(id => isProductOwned(flags, id));
}

export function toPurchaseFlags(ownedIds: readonly ProductId[]): PurchaseFlags {
  const unlimitedFlows = ownedIds.includes('unlimited_flows');
  return {
    unlimitedFlows,
    adsRemoved: unlimitedFlows || ownedIds.includes('remove_ads'),
  };
}

/**
 * Returns the owned ids after a store query that returned `queriedIds`. The query is stale for a
 * product that was bought or refunded while it ran, so that product keeps its current state.
 */
export function reconcileOwnedIds(
  queriedIds: readonly ProductId[],
  flagsAtQueryStart: PurchaseFlags,
  currentFlags: PurchaseFlags,
): ProductId[] {
  return PRODUCT_IDS.filter(id => {
    const isOwned = isProductOwned(currentFlags, id);
    const isQueryStale = isOwned !== isProductOwned(flagsAtQueryStart, id);
    return isQueryStale ? isOwned : queriedIds.includes(id);
  });
}
