import {MAX_FREE_FLOW_COUNT} from 'src/domain/limits';

export const PRODUCT_IDS = ['unlimited_flows', 'remove_ads'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Entitlement {
  readonly unlimitedFlows: boolean;
  readonly adsRemoved: boolean;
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
