import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'src/theme';

export const THUMBNAIL_SIZE = 56;

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
  noteIcon: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.control,
  },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.warningSurface,
  },
  progressCard: {
    gap: spacing.xxs,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  cancelButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  progressTrack: {borderRadius: radii.pill, backgroundColor: colors.track},
  progressFill: {
    minWidth: spacing.sm,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.progress,
  },
  result: {gap: spacing.md, marginTop: spacing.xxs},
  preview: {
    alignSelf: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  buttons: {gap: spacing.sm},
  savedLabel: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
