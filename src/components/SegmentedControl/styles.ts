import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderRadius: radii.md,
    backgroundColor: colors.control,
  },
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.md - 2,
  },
  selected: {backgroundColor: colors.accent},
});
