import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  fill: {flex: 1},
  stage: {flex: 1, gap: spacing.xs},
  panel: {gap: spacing.xs},
  sidePanel: {width: '42%', minWidth: 296, maxWidth: 366},
  list: {gap: spacing.xs},
  summary: {gap: spacing.xs, padding: spacing.md},
  summaryHeading: {gap: 2},
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
});
