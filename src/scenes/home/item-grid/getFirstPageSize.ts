import type {WindowLayout} from 'src/theme/useWindowLayout';

/** A row is at least 102 pt high, and the grid is at least 128 pt shorter than the window. */
const WINDOW_HEIGHT_PER_ROW = 80;

/**
 * Returns the number of items that fill the grid 1.5 times. More would slow each search keystroke.
 * Fewer would start inside onEndReachedThreshold, where FlatList may not report the end again.
 */
export function getFirstPageSize({height, columnCount}: WindowLayout): number {
  return columnCount * Math.ceil(height / WINDOW_HEIGHT_PER_ROW);
}
