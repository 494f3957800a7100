import {useEffect, useMemo, useRef, type ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import type {FlowOrNote} from 'src/domain/library/items';
import type {PagedList} from 'src/features/library/useItemList';
import type {UnreadableItem} from 'src/repositories';
import {ItemCard} from 'src/scenes/home/item-card';
import {UnreadableCard} from 'src/scenes/home/item-card/UnreadableCard';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {styles} from './styles';
import {useCurrentTime} from './useCurrentTime';

const INITIAL_ROW_COUNT = 6;
const NARROW_COLUMN_WIDTH = 350;

interface Props {
  readonly list: PagedList<FlowOrNote>;
  readonly onOpen: (item: FlowOrNote) => void;
  readonly onOpenMenu: (item: FlowOrNote) => void;
  readonly onDelete: (item: UnreadableItem) => void;
}

function isReadable(item: FlowOrNote | UnreadableItem): item is FlowOrNote {
  return 'updatedAt' in item;
}

function getThumbnailSize(columnWidth: number): number {
  return columnWidth < NARROW_COLUMN_WIDTH ? 72 : 88;
}

export function ItemGrid({
  list,
  onOpen,
  onOpenMenu,
  onDelete,
}: Props): ReactElement {
  const {width, columnCount} = useWindowLayout();
  const now = useCurrentTime();
  const listRef = useRef<FlatList<FlowOrNote | UnreadableItem>>(null);
  const {items, unreadableItems} = list;
  const cells = useMemo(
    () => [...unreadableItems, ...items],
    [unreadableItems, items],
  );
  const queryKey = JSON.stringify(list.loadedQuery);
  const thumbnailSize = getThumbnailSize(width / columnCount);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [queryKey]);

  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      ref={listRef}
      testID="item-grid"
      data={cells}
      numColumns={columnCount}
      // Index keys let a search reuse the mounted cards, which costs much less than replacing them.
      keyExtractor={(_, index) => String(index)}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={INITIAL_ROW_COUNT}
      windowSize={3}
      onEndReached={list.loadMore}
      onEndReachedThreshold={0.5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      style={styles.grid}
      contentContainerStyle={styles.content}
      renderItem={({item}) => (
        <View style={[styles.cell, {width: `${100 / columnCount}%`}]}>
          {isReadable(item) ? (
            <ItemCard
              item={item}
              now={now}
              thumbnailSize={thumbnailSize}
              onOpen={onOpen}
              onOpenMenu={onOpenMenu}
            />
          ) : (
            <UnreadableCard
              title={item.title}
              thumbnailSize={thumbnailSize}
              onDelete={() => onDelete(item)}
            />
          )}
        </View>
      )}
    />
  );
}
