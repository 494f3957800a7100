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
    alignItems: 'center',
    gap: spacing.xxs,
    pointerEvents: 'box-none',
  },
  bottomDock: {bottom: 6},
  topDock: {top: sizes.touchTarget + spacing.sm},
  bar: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.xl,
    backgroundColor: colors.overlay,
  },
  hintText: {flexShrink: 1, paddingLeft: spacing.sm},
  loneHintText: {paddingRight: spacing.sm},
  ring: {
    position: 'absolute',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    backfaceVisibility: 'hidden',
  },
});
