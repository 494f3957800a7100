import type {ReactElement} from 'react';
import {Linking, View} from 'react-native';
import {PRIVACY_POLICY_URL} from 'src/appInfo';
import {Card} from 'src/components/Card';
import {Icon} from 'src/components/Icon';
import {ListRow} from 'src/components/ListRow';
import {Text} from 'src/components/Text';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

export function PrivacyCard(): ReactElement {
  const t = useTranslation();
  return (
    <Card style={styles.privacy}>
      <View style={styles.row}>
        <Icon name="shield-lock-outline" size={24} color="gold" />
        <Text variant="subheading" role="heading" style={styles.fill}>
          {t('settings.privacy.title')}
        </Text>
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {t('settings.privacy.message')}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        {t('settings.privacy.systemBackup')}
      </Text>
      {PRIVACY_POLICY_URL !== '' && (
        <ListRow
          icon="open-in-new"
          title={t('settings.privacy.policy')}
          onPress={() => Linking.openURL(PRIVACY_POLICY_URL)}
        />
      )}
    </Card>
  );
}
