import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  control: {minHeight: sizes.touchTarget, borderRadius: radii.md},
  overlay: {
    minHeight: sizes.touchTarget,
    borderColor: 'transparent',
    backgroundColor: colors.overlay,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.selected},
  label: {flexShrink: 1},
});
