import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Card} from 'src/components/Card';
import {Text} from 'src/components/Text';
import {EntryThumbnail} from 'src/features/notes/EntryThumbnail';
import type {ResolvedEntry} from 'src/features/notes/resolveEntries';
import {useTranslation} from 'src/i18n';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {styles} from './styles';

interface Props {
  readonly entry: ResolvedEntry;
  readonly onScroll: () => void;
}

/** Replaces the court for an entry that has no diagram. */
export function EntryCard({entry, onScroll}: Props): ReactElement {
  const t = useTranslation();
  const {isTablet} = useWindowLayout();
  return (
    <Card testID="entry-card" style={styles.card}>
      <ScrollView
        onScroll={onScroll}
        contentContainerStyle={styles.cardContent}>
        <EntryThumbnail entry={entry} size={isTablet ? 120 : 72} />
        <Text
          variant="display"
          isCentered
          style={[styles.text, isTablet && styles.tabletTitle]}>
          {entry.displayTitle}
        </Text>
        {entry.minutes > 0 && (
          <Text variant={isTablet ? 'display' : 'title'} color="gold">
            {t('notes.minutes', {minutes: entry.minutes})}
          </Text>
        )}
        {entry.flowId !== null && (
          <Text color="warning" isCentered style={styles.text}>
            {t('notes.presenter.unreadableFlow')}
          </Text>
        )}
        {entry.description !== '' && (
          <Text
            isCentered
            style={[styles.text, isTablet && styles.tabletDescription]}>
            {entry.description}
          </Text>
        )}
      </ScrollView>
    </Card>
  );
}
