import {StyleSheet} from 'react-native';
import {colors, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  preview: {flex: 1, gap: spacing.xs},
  row: {flexDirection: 'row'},
  bottomPanel: {maxHeight: '50%', gap: spacing.xs},
  sidePanel: {width: '46%', gap: spacing.xs},
  card: {flexGrow: 1, flexShrink: 1, padding: 0, overflow: 'hidden'},
  details: {gap: spacing.xxs, padding: spacing.sm},
  coachingPoint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xxs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  coachingPointText: {flex: 1},
});
