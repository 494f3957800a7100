import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.warningSurface,
  },
  message: {flex: 1, paddingVertical: spacing.xxs},
  action: {
    minHeight: sizes.touchTarget,
    maxWidth: '36%',
    justifyContent: 'center',
    alignSelf: 'stretch',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.warning,
  },
});
