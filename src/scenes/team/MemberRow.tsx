import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'src/components/Card';
import {Icon} from 'src/components/Icon';
import {IconButton} from 'src/components/IconButton';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import type {Member} from 'src/domain/library/types';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

interface Props {
  readonly member: Member;
  readonly onEdit: () => void;
  readonly onDelete: () => void;
}

export function MemberRow({
  member: {name, number},
  onEdit,
  onDelete,
}: Props): ReactElement {
  const t = useTranslation();
  return (
    <Card style={styles.memberCard}>
      <Touchable
        aria-label={t('team.editLabel', {name, number})}
        onPress={onEdit}
        style={styles.member}>
        <View style={styles.shirtNumber}>
          <Text variant="subheading">{number}</Text>
        </View>
        <Text variant="subheading" numberOfLines={2} style={styles.fill}>
          {name}
        </Text>
        <Icon name="pencil-outline" color="textSecondary" />
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        label={t('team.deleteLabel', {name, number})}
        onPress={onDelete}
      />
    </Card>
  );
}
