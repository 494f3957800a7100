import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

export function PendingMessage(): ReactElement {
  const t = useTranslation();
  return (
    <View role="alert" style={[styles.row, styles.pending]}>
      <Icon name="clock-outline" color="gold" />
      <View style={styles.texts}>
        <Text variant="label" color="gold">
          {t('purchases.pending.title')}
        </Text>
        <Text variant="caption">{t('purchases.pending.message')}</Text>
      </View>
    </View>
  );
}
