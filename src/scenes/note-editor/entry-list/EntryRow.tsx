import type {ReactElement} from 'react';
import {View, type AccessibilityActionEvent} from 'react-native';
import Sortable from 'react-native-sortables';
import {Card} from 'src/components/Card';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import {
  formatEntryPosition,
  formatEntryTime,
} from 'src/features/notes/entryLabels';
import {EntryThumbnail} from 'src/features/notes/EntryThumbnail';
import type {ResolvedEntry} from 'src/features/notes/resolveEntries';
import {useTranslation} from 'src/i18n';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {styles} from './styles';

/** Below this window size, a row gives less width to its thumbnail and its minutes. */
const COMPACT_WINDOW_SIZE = 360;

export interface EntryRowCallbacks {
  readonly onOpen: (entryId: string) => void;
  readonly onMove: (entryId: string, toIndex: number) => void;
  readonly onRemove: (entry: ResolvedEntry) => void;
}

interface Props extends EntryRowCallbacks {
  readonly entry: ResolvedEntry;
  readonly entryCount: number;
  readonly isDragged: boolean;
}

export function EntryRow({
  entry,
  entryCount,
  isDragged,
  onOpen,
  onMove,
  onRemove,
}: Props): ReactElement {
  const t = useTranslation();
  const {width, height} = useWindowLayout();
  const isCompact = Math.min(width, height) < COMPACT_WINDOW_SIZE;
  const {id, index, displayTitle, minutes, description} = entry;
  const actionNames = [
    ...(index > 0 ? ['moveEarlier' as const] : []),
    ...(index < entryCount - 1 ? ['moveLater' as const] : []),
    'remove' as const,
  ];

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    switch (nativeEvent.actionName) {
      case 'moveEarlier':
        return onMove(id, index - 1);
      case 'moveLater':
        return onMove(id, index + 1);
      case 'remove':
        return onRemove(entry);
    }
  }

  return (
    <Card testID="note-entry" isSelected={isDragged} style={styles.row}>
      <Sortable.Handle style={styles.handle}>
        <View testID="drag-handle" style={styles.handleIcon}>
          <Icon name="drag-vertical" color="textSecondary" />
        </View>
      </Sortable.Handle>
      <Touchable
        aria-label={t('notes.entry.label', {title: displayTitle, minutes})}
        accessibilityHint={formatEntryPosition(t, index, entryCount)}
        accessibilityActions={actionNames.map(name => ({
          name,
          label: t(`notes.entry.${name}`),
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onOpen(id)}
        style={styles.body}>
        <EntryThumbnail entry={entry} size={isCompact ? 48 : 60} />
        <View style={styles.texts}>
          {minutes > 0 && (
            <Text variant="micro" color="textSecondary" style={styles.time}>
              {formatEntryTime(t, entry)}
            </Text>
          )}
          <Text
            testID="note-entry-title"
            variant="subheading"
            numberOfLines={2}>
            {displayTitle}
          </Text>
          {description !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {description}
            </Text>
          )}
        </View>
        <View style={[styles.minutes, !isCompact && styles.inlineMinutes]}>
          <Text variant="subheading" color="gold">
            {minutes}
          </Text>
          <Text variant={isCompact ? 'micro' : 'labelSmall'}>
            {t('notes.units.minutes')}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}
