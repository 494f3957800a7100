import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'src/components/Button';
import {Notice} from 'src/components/Notice';
import type {Purchases} from 'src/features/purchases/usePurchases';
import {useTranslation} from 'src/i18n';
import {RemoveAdsCard} from './RemoveAdsCard';
import {styles} from './styles';
import {UnlimitedFlowsCard} from './UnlimitedFlowsCard';

interface Props {
  readonly purchases: Purchases;
}

/** Both products and "Restore purchases", as the Store and the upgrade sheet show them. */
export function PurchaseOptions({purchases}: Props): ReactElement {
  const t = useTranslation();
  const {offers, failure} = purchases;
  return (
    <View style={styles.options}>
      {failure && (
        <Notice
          message={t(`purchases.failures.${failure.code}`)}
          actionLabel={t('common.retry')}
          onAction={failure.retry}
        />
      )}
      <UnlimitedFlowsCard offer={offers.unlimited_flows} />
      <RemoveAdsCard
        offer={offers.remove_ads}
        isIncluded={offers.unlimited_flows.status === 'owned'}
      />
      <Button
        variant="plain"
        label={t('purchases.restore')}
        isLoading={purchases.isRestoring}
        isDisabled={purchases.isBusy}
        onPress={purchases.startRestore}
      />
    </View>
  );
}
