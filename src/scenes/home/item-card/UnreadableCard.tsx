import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'src/components/Card';
import {Icon} from 'src/components/Icon';
import {IconButton} from 'src/components/IconButton';
import {Text} from 'src/components/Text';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

interface Props {
  readonly title: string;
  readonly thumbnailSize: number;
  readonly onDelete: () => void;
}

export function UnreadableCard({
  title,
  thumbnailSize,
  onDelete,
}: Props): ReactElement {
  const t = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.body}>
        <View
          style={[
            styles.tile,
            styles.warningTile,
            {width: thumbnailSize, height: thumbnailSize},
          ]}>
          <Icon name="file-alert-outline" size={32} color="warning" />
        </View>
        <View style={styles.texts}>
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="warning">
            {t('home.card.unreadable')}
          </Text>
        </View>
      </View>
      <IconButton
        icon="trash-can-outline"
        label={t('home.card.delete', {title})}
        onPress={onDelete}
      />
    </Card>
  );
}
