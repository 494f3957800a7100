import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xxs},
  captionColumn: {flex: 1, paddingRight: spacing.sm},
  controlsColumn: {width: 360, alignSelf: 'flex-end'},
  compactControlsColumn: {width: '55%', minWidth: 310},
  progress: {flex: 1, gap: 6, paddingHorizontal: spacing.xxs},
  segments: {flexDirection: 'row', gap: 2},
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  pastSegment: {backgroundColor: colors.progress},
  currentSegment: {backgroundColor: colors.gold},
  // The height fits a title and two lines of description, so that the court keeps its size between entries.
  caption: {minHeight: 98, gap: 2, paddingHorizontal: spacing.xxs},
  compactCaption: {minHeight: sizes.touchTarget, gap: 0},
  title: {flexShrink: 1},
  timeline: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xxs,
  },
  wideTransport: {gap: spacing.md},
  largePlayButton: {width: 56, height: 56},
  speedSlot: {width: sizes.touchTarget},
  ordinal: {minWidth: spacing.lg},
});
