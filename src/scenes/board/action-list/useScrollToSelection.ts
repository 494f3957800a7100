import {useCallback, useEffect, useRef, useState, type RefObject} from 'react';
import {ScrollView, type LayoutChangeEvent} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useMeasuredSize} from 'src/components/useMeasuredSize';
import type {Size} from 'src/domain/court/layout';
import {CARD_GAP} from './styles';
import type {ActionRow} from './useActionListViewModel';

interface ScrollToSelection {
  readonly scrollViewRef: RefObject<ScrollView | null>;
  handleViewportLayout(event: LayoutChangeEvent): void;
  measureCard(id: string, size: Size): void;
}

/** Keeps the selected card in the middle of the list. */
export function useScrollToSelection(
  rows: readonly ActionRow[],
  selectedIndex: number,
  isVertical: boolean,
): ScrollToSelection {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportSize, handleViewportLayout] = useMeasuredSize();
  const [cardSizes, setCardSizes] = useState<Readonly<Record<string, Size>>>(
    {},
  );
  const isMotionReduced = useReducedMotion();
  const dimension = isVertical ? 'height' : 'width';

  const getCardLength = (row: ActionRow | undefined): number =>
    (row && cardSizes[row.id]?.[dimension]) ?? 0;
  const cardEnd = rows
    .slice(0, selectedIndex + 1)
    .reduce((sum, row) => sum + getCardLength(row) + CARD_GAP, 0);
  const offset = Math.max(
    0,
    cardEnd -
      (getCardLength(rows[selectedIndex]) + (viewportSize?.[dimension] ?? 0)) /
        2,
  );

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      [isVertical ? 'y' : 'x']: offset,
      animated: !isMotionReduced,
    });
  }, [offset, isVertical, isMotionReduced]);

  const measureCard = useCallback(
    (id: string, {width, height}: Size) =>
      setCardSizes(sizes =>
        width === 0 ? sizes : {...sizes, [id]: {width, height}},
      ),
    [],
  );
  return {scrollViewRef, handleViewportLayout, measureCard};
}
