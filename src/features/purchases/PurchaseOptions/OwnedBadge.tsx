import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

export function OwnedBadge(): ReactElement {
  const t = useTranslation();
  return (
    <View style={[styles.badge, styles.goldBadge]}>
      <Icon name="check" size={16} color="gold" />
      <Text variant="labelSmall" color="gold">
        {t('purchases.owned')}
      </Text>
    </View>
  );
}
