import type {ReactElement} from 'react';
import {View} from 'react-native';
import {BrandMark} from 'src/components/BrandMark';
import {Card} from 'src/components/Card';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';
import {useIsAdLoaded} from './useIsAdLoaded';

interface Props {
  readonly onPress: () => void;
}

/** Its space is reserved before it loads, so that the content above does not move. */
export function HouseBanner({onPress}: Props): ReactElement {
  const t = useTranslation();
  const isLoaded = useIsAdLoaded();
  return (
    <View testID="ad-slot" style={styles.slot}>
      {isLoaded && (
        <Card testID="ad-banner" onPress={onPress} style={styles.banner}>
          <BrandMark />
          <View style={styles.texts}>
            <Text variant="label" numberOfLines={1}>
              {t('purchases.banner.title')}
            </Text>
            <View style={styles.subtitle}>
              <View style={styles.adLabel}>
                <Text variant="micro" color="gold">
                  {t('purchases.banner.label')}
                </Text>
              </View>
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.texts}>
                {t('purchases.banner.message')}
              </Text>
            </View>
          </View>
          <Icon name="chevron-right" color="gold" />
        </Card>
      )}
    </View>
  );
}
