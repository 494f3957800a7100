import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {Card} from 'src/components/Card';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import {MAX_FREE_FLOW_COUNT} from 'src/domain/limits';
import type {Offer} from 'src/features/purchases/usePurchases';
import {useTranslation} from 'src/i18n';
import {colors} from 'src/theme';
import {OwnedBadge} from './OwnedBadge';
import {PendingMessage} from './PendingMessage';
import {styles} from './styles';

interface Props {
  readonly offer: Offer;
  /** True when the user owns unlimited flows, which also removes the ads. */
  readonly isIncluded: boolean;
}

function PriceButton({offer}: Pick<Props, 'offer'>): ReactElement {
  const t = useTranslation();
  const {status, displayPrice} = offer;
  const isLoading = status === 'loading' || status === 'purchasing';
  return (
    <Touchable
      aria-label={
        displayPrice === null
          ? t('purchases.products.remove_ads.title')
          : t('purchases.removeAdsFor', {price: displayPrice})
      }
      aria-busy={isLoading}
      disabled={!offer.canPurchase}
      onPress={offer.startPurchase}
      style={styles.priceButton}>
      {isLoading ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        <Text variant="label">{displayPrice ?? t('purchases.buy')}</Text>
      )}
    </Touchable>
  );
}

export function RemoveAdsCard({offer, isIncluded}: Props): ReactElement {
  const t = useTranslation();
  return (
    <Card testID="offer-remove_ads" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="subheading" role="heading">
            {t('purchases.products.remove_ads.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {isIncluded
              ? t('purchases.included')
              : t('purchases.limitStays', {max: MAX_FREE_FLOW_COUNT})}
          </Text>
        </View>
        {offer.status === 'owned' ? (
          <OwnedBadge />
        ) : (
          <PriceButton offer={offer} />
        )}
      </View>
      {offer.status === 'pending' && <PendingMessage />}
    </Card>
  );
}
