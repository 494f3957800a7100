import {useEffect, type ReactElement} from 'react';
import {Sheet} from 'src/components/Sheet';
import {Text} from 'src/components/Text';
import type {ProductId} from 'src/domain/library/entitlement';
import {MAX_FREE_FLOW_COUNT} from 'src/domain/limits';
import {PurchaseOptions} from 'src/features/purchases/PurchaseOptions';
import {usePurchases} from 'src/features/purchases/usePurchases';
import type {
  UpgradeReason,
  UpgradeSheetProps,
} from 'src/features/purchases/useUpgradeSheet';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

/** The product that removes each reason for the prompt. */
const REQUIRED_PRODUCT_IDS: Record<UpgradeReason, ProductId> = {
  flowLimit: 'unlimited_flows',
  ads: 'remove_ads',
};

function UpgradeContent({
  reason,
  onClose,
}: Omit<UpgradeSheetProps, 'isOpen'>): ReactElement {
  const t = useTranslation();
  const purchases = usePurchases();
  const isUpgraded =
    purchases.offers[REQUIRED_PRODUCT_IDS[reason]].status === 'owned' &&
    !purchases.isBusy &&
    purchases.failure?.code !== 'flagWrite';

  useEffect(() => {
    if (isUpgraded) {
      onClose();
    }
  }, [isUpgraded, onClose]);

  return (
    <>
      <Text variant="title" role="heading">
        {t(`purchases.reasons.${reason}.title`)}
      </Text>
      <Text variant="bodySmall" color="textSecondary" style={styles.message}>
        {t(`purchases.reasons.${reason}.message`, {max: MAX_FREE_FLOW_COUNT})}
      </Text>
      <PurchaseOptions purchases={purchases} />
    </>
  );
}

/** Closes itself once a purchase or a restore has removed `reason`. */
export function UpgradeSheet({
  reason,
  isOpen,
  onClose,
}: UpgradeSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <UpgradeContent reason={reason} onClose={onClose} />
    </Sheet>
  );
}
