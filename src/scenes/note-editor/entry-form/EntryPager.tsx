import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from 'src/components/IconButton';
import {Text} from 'src/components/Text';
import {getTotalMinutes} from 'src/domain/note/timing';
import {formatEntryPosition} from 'src/features/notes/entryLabels';
import {EntryThumbnail} from 'src/features/notes/EntryThumbnail';
import type {ResolvedEntry} from 'src/features/notes/resolveEntries';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

interface Props {
  readonly entry: ResolvedEntry;
  readonly entries: readonly ResolvedEntry[];
  readonly isDisabled: boolean;
  readonly onOpen: (entryId: string) => void;
}

/** Shows where the entry is in the plan, and opens its neighbours in the same sheet. */
export function EntryPager({
  entry,
  entries,
  isDisabled,
  onOpen,
}: Props): ReactElement {
  const t = useTranslation();
  const {index} = entry;
  return (
    <View style={styles.row}>
      <EntryThumbnail entry={entry} size={48} />
      <View style={styles.fill}>
        <Text variant="heading" role="heading">
          {formatEntryPosition(t, index, entries.length)}
        </Text>
        <Text variant="labelSmall" color="gold">
          {t('notes.total', {minutes: getTotalMinutes({entries})})}
        </Text>
      </View>
      <IconButton
        variant="control"
        icon="chevron-left"
        label={t('notes.entry.previous')}
        isDisabled={isDisabled || index === 0}
        onPress={() => onOpen(entries[index - 1].id)}
      />
      <IconButton
        variant="control"
        icon="chevron-right"
        label={t('notes.entry.next')}
        isDisabled={isDisabled || index === entries.length - 1}
        onPress={() => onOpen(entries[index + 1].id)}
      />
    </View>
  );
}
