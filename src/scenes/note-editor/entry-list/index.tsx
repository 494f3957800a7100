import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {type AnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import type {ResolvedEntry} from 'src/features/notes/resolveEntries';
import {useTranslation} from 'src/i18n';
import {useRefocusListener} from 'src/scenes/note-editor/useRefocusListener';
import {sizes, spacing} from 'src/theme';
import {EntryRow, type EntryRowCallbacks} from './EntryRow';
import {styles} from './styles';

/** How far a drag scrolls past the last row. It reveals the buttons below the list in full. */
const MAX_OVERSCROLL = sizes.button + 2 * spacing.xs;

interface Props extends EntryRowCallbacks {
  readonly entries: ResolvedEntry[];
  /** The enclosing scroll view, which scrolls when a drag nears its edge. */
  readonly scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function EntryList({
  entries,
  scrollRef,
  ...callbacks
}: Props): ReactElement {
  const t = useTranslation();
  const [draggedEntryId, setDraggedEntryId] = useState<string | null>(null);
  // With Gesture Handler 2 on iOS, drags stop working once a screen is re-attached, unless the grid remounts.
  const [refocusCount, setRefocusCount] = useState(0);
  useRefocusListener(() => setRefocusCount(count => count + 1));

  if (entries.length === 0) {
    return (
      <View style={styles.empty}>
        <Icon name="clipboard-text-play-outline" size={40} color="gold" />
        <Text variant="heading" isCentered>
          {t('notes.empty.title')}
        </Text>
        <Text color="textSecondary" isCentered>
          {t('notes.empty.message')}
        </Text>
      </View>
    );
  }
  return (
    <Sortable.Grid
      key={refocusCount}
      data={entries}
      renderItem={({item}) => (
        <EntryRow
          entry={item}
          entryCount={entries.length}
          isDragged={item.id === draggedEntryId}
          {...callbacks}
        />
      )}
      rowGap={spacing.xs}
      customHandle
      dragActivationDelay={0}
      dragActivationFailOffset={sizes.touchTarget}
      enableActiveItemSnap={false}
      activeItemScale={1}
      overDrag="vertical"
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scrollRef}
      autoScrollMaxOverscroll={MAX_OVERSCROLL}
      onDragStart={({key}) => setDraggedEntryId(key)}
      onDragEnd={({key, fromIndex, toIndex}) => {
        setDraggedEntryId(null);
        if (fromIndex !== toIndex) {
          callbacks.onMove(key, toIndex);
        }
      }}
    />
  );
}
