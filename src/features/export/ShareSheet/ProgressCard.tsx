import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'src/components/Card';
import {Icon, type IconName} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

interface Props {
  readonly icon: IconName;
  readonly title: string;
  readonly subtitle: string;
  readonly percent: number;
  readonly onCancel: () => void;
}

export function ProgressCard({
  icon,
  title,
  subtitle,
  percent,
  onCancel,
}: Props): ReactElement {
  const t = useTranslation();
  return (
    <Card isSelected style={styles.progressCard}>
      <View style={styles.row}>
        <Icon name={icon} size={24} color="gold" />
        <View style={styles.fill}>
          <Text variant="subheading">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        <Touchable onPress={() => onCancel()} style={styles.cancelButton}>
          <Text variant="label" color="textSecondary">
            {t('common.cancel')}
          </Text>
        </Touchable>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progressTrack}>
        <View style={[styles.progressFill, {width: `${percent}%`}]} />
      </View>
    </Card>
  );
}
