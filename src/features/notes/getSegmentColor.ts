import type {NoteEntry} from 'src/domain/library/types';
import {colors} from 'src/theme';

const FLOW_SEGMENT_COLORS = [colors.progress, colors.gold, colors.teal];

/** Returns the colour of the entry at `entryIndex` in a chart of a note's minutes. An entry with no flow is grey. */
export function getSegmentColor(
  entries: readonly NoteEntry[],
  entryIndex: number,
): string {
  return entries[entryIndex].flowId === null
    ? colors.borderStrong
    : FLOW_SEGMENT_COLORS[entryIndex % FLOW_SEGMENT_COLORS.length];
}
