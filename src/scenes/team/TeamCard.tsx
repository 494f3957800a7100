import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'src/components/Card';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

interface Props {
  readonly name: string;
  readonly memberCount: number;
  readonly onPress: () => void;
}

export function TeamCard({name, memberCount, onPress}: Props): ReactElement {
  const t = useTranslation();
  return (
    <Card
      accessibilityHint={t('common.rename')}
      onPress={onPress}
      style={styles.teamCard}>
      <View style={styles.crest}>
        <Icon name="shield-star" size={28} color="gold" />
      </View>
      <View style={styles.fill}>
        <Text variant="heading">{name || t('team.unnamed')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('team.memberCount', {count: memberCount})}
        </Text>
      </View>
      <Icon name="pencil-outline" color="textSecondary" />
    </Card>
  );
}
