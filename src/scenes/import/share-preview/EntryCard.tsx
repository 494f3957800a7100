import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'src/components/Card';
import {CourtThumbnail} from 'src/components/CourtThumbnail';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {useTranslation} from 'src/i18n';
import {THUMBNAIL_SIZE, styles} from './styles';
import type {PreviewEntry} from './useSharePreviewViewModel';

interface Props {
  readonly entry: PreviewEntry;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

/** Only an entry with a flow can be selected. */
export function EntryCard({entry, isSelected, onSelect}: Props): ReactElement {
  const t = useTranslation();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={entry.flow ? onSelect : undefined}
      style={styles.entry}>
      {entry.flow ? (
        <CourtThumbnail flow={entry.flow} size={THUMBNAIL_SIZE} />
      ) : (
        <View style={styles.entryIcon}>
          <Icon name="timer-outline" color="textSecondary" />
        </View>
      )}
      <View style={styles.fill}>
        <Text variant="label" numberOfLines={1}>
          {entry.title}
        </Text>
        {entry.description !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {entry.description}
          </Text>
        )}
      </View>
      <Text variant="label" color="gold">
        {t('importing.minutes', {minutes: entry.minutes})}
      </Text>
    </Card>
  );
}
