import {StyleSheet} from 'react-native';
import {colors, courtColors, radii, sizes, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  stage: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: courtColors.surround,
  },
  dock: {
    position: 'absolute',
    left: 6,
    right: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xxs,
    pointerEvents: 'box-none',
  },
  bottomDock: {bottom: 6},
  topDock: {top: sizes.touchTarget + spacing.sm},
  rotatedTopDock: {top: 6, left: sizes.touchTarget + spacing.sm},
  bar: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.xl,
    backgroundColor: colors.overlay,
  },
  hintRow: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.xxs,
    pointerEvents: 'box-none',
  },
  hint: {
    flexShrink: 1,
    paddingVertical: spacing.xxs,
    paddingHorizontal: 10,
    borderRadius: radii.md,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  ring: {
    position: 'absolute',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    backfaceVisibility: 'hidden',
  },
});
