import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  options: {gap: spacing.sm},
  card: {gap: spacing.xs, padding: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  texts: {flex: 1},
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  accentBadge: {backgroundColor: colors.accent},
  goldBadge: {backgroundColor: colors.goldSoft},
  unlockButton: {marginTop: spacing.xxs},
  priceButton: {
    minWidth: 68,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.control,
  },
  pending: {
    marginTop: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.goldSoft,
  },
});
