import type {ReactElement} from 'react';
import {UpgradeSheet} from 'src/features/purchases/UpgradeSheet';
import {useOwnedIds} from 'src/features/purchases/useOwnedIds';
import {useUpgradeSheet} from 'src/features/purchases/useUpgradeSheet';
import {HouseBanner} from './HouseBanner';

/** The banner of a free user. Render it inside a Screen, which hosts its upgrade sheet. */
export function AdSlot(): ReactElement {
  const areAdsRemoved = useOwnedIds().includes('remove_ads');
  const {upgradeSheet, openUpgradeSheet} = useUpgradeSheet('ads');
  return (
    <>
      {!areAdsRemoved && <HouseBanner onPress={openUpgradeSheet} />}
      <UpgradeSheet {...upgradeSheet} />
    </>
  );
}
