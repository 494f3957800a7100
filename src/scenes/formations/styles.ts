import {StyleSheet} from 'react-native';
import {colors, radii, shadows, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  content: {gap: spacing.xs},
  hint: {padding: spacing.xs},
  illustration: {
    marginBottom: spacing.md,
    borderRadius: radii.md,
    boxShadow: shadows.primary,
  },
  saveBadge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.selected,
  },
  unsavedCard: {gap: spacing.sm},
  summary: {flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1, gap: 2, marginLeft: spacing.sm},
});
