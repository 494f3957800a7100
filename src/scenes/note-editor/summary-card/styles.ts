import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  card: {gap: spacing.xs, padding: spacing.md},
  details: {gap: spacing.xxs},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  fill: {flex: 1},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  total: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
  bar: {height: 6, flexDirection: 'row', gap: 2, borderRadius: radii.pill},
  emptyBar: {backgroundColor: colors.track},
  segment: {borderRadius: radii.pill},
});
