import {StyleSheet} from 'react-native';
import {colors, fonts, radii, sizes, spacing, typography} from 'src/theme';

export const styles = StyleSheet.create({
  field: {gap: spacing.xxs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.gold},
  invalid: {borderColor: colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  multiline: {minHeight: 88, textAlignVertical: 'top'},
});
