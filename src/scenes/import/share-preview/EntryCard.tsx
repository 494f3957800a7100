import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'src/components/Card';
import {Text} from 'src/components/Text';
import {EntryThumbnail} from 'src/features/notes/EntryThumbnail';
import type {ResolvedEntry} from 'src/features/notes/resolveEntries';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

interface Props {
  readonly entry: ResolvedEntry;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

const THUMBNAIL_SIZE = 48;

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
      <EntryThumbnail entry={entry} size={THUMBNAIL_SIZE} />
      <View style={styles.fill}>
        <Text variant="label" numberOfLines={1}>
          {entry.displayTitle}
        </Text>
        {entry.description !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {entry.description}
          </Text>
        )}
      </View>
      <Text variant="label" color="gold">
        {t('notes.minutes', {minutes: entry.minutes})}
      </Text>
    </Card>
  );
}
