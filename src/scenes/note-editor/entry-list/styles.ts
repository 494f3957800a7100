import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  empty: {
    maxWidth: 360,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.xxs,
    padding: spacing.md,
  },
  row: {flexDirection: 'row', padding: 0},
  // The handle overlaps the thumbnail, so that a full touch target takes less width from the title.
  handle: {zIndex: 1, width: sizes.touchTarget, marginRight: -spacing.sm},
  handleIcon: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingRight: spacing.sm,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    paddingRight: 10,
  },
  texts: {flex: 1},
  time: {textTransform: 'uppercase'},
  minutes: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  inlineMinutes: {
    minWidth: 68,
    flexDirection: 'row',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
  },
});
