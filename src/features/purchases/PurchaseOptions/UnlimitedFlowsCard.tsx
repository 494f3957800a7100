import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'src/components/Button';
import {Card} from 'src/components/Card';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import type {Offer} from 'src/features/purchases/usePurchases';
import {useTranslation} from 'src/i18n';
import {OwnedBadge} from './OwnedBadge';
import {PendingMessage} from './PendingMessage';
import {styles} from './styles';

const BENEFITS = ['flows', 'noAds'] as const;

interface Props {
  readonly offer: Offer;
}

export function UnlimitedFlowsCard({offer}: Props): ReactElement {
  const t = useTranslation();
  const {status, displayPrice} = offer;
  return (
    <Card isSelected testID="offer-unlimited_flows" style={styles.card}>
      <View style={styles.row}>
        <Text variant="heading" role="heading" style={styles.texts}>
          {t('purchases.products.unlimited_flows.title')}
        </Text>
        {status === 'owned' ? (
          <OwnedBadge />
        ) : (
          <View style={[styles.badge, styles.accentBadge]}>
            <Text variant="labelSmall">{t('purchases.payOnce')}</Text>
          </View>
        )}
      </View>
      {BENEFITS.map(benefit => (
        <View key={benefit} style={styles.row}>
          <Icon name="check-circle" size={20} color="gold" />
          <Text style={styles.texts}>{t(`purchases.benefits.${benefit}`)}</Text>
        </View>
      ))}
      {status === 'pending' && <PendingMessage />}
      {status !== 'pending' && status !== 'owned' && (
        <Button
          label={
            displayPrice === null
              ? t('purchases.unlock')
              : t('purchases.unlockFor', {price: displayPrice})
          }
          isLoading={status === 'loading' || status === 'purchasing'}
          isDisabled={!offer.canPurchase}
          onPress={offer.startPurchase}
          style={styles.unlockButton}
        />
      )}
    </Card>
  );
}
