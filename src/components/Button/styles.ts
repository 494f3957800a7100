import {StyleSheet} from 'react-native';
import {
  colors,
  primaryGradient,
  radii,
  shadows,
  sizes,
  spacing,
} from 'src/theme';

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  primary: {
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: primaryGradient[0],
    boxShadow: shadows.primary,
  },
  secondary: {borderWidth: 1, borderColor: colors.borderStrong},
  danger: {backgroundColor: colors.accent},
  plain: {minHeight: sizes.touchTarget},
  label: {flexShrink: 1},
});
