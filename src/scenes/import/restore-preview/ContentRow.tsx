import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

interface Props {
  readonly icon: IconName;
  readonly title: string;
  readonly subtitle?: string;
  /** What the restore changes, one label for each line. */
  readonly changes: readonly string[];
}

export function ContentRow({
  icon,
  title,
  subtitle,
  changes,
}: Props): ReactElement {
  const t = useTranslation();
  const hasChanges = changes.length > 0;
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={24} />
      <View style={styles.texts}>
        <Text variant="subheading">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      <Text
        variant="labelSmall"
        color={hasChanges ? 'gold' : 'textSecondary'}
        style={styles.changes}>
        {hasChanges ? changes.join('\n') : t('backup.preview.noChange')}
      </Text>
    </View>
  );
}
