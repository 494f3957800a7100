import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row', alignItems: 'center', gap: spacing.xxs},
  hint: {flex: 1},
  status: {
    position: 'absolute',
    left: 6,
    right: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.xxs,
    pointerEvents: 'none',
  },
  counts: {
    flexShrink: 1,
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.overlay,
  },
  selectionRing: {
    borderColor: colors.text,
    borderStyle: 'dashed',
    pointerEvents: 'none',
  },
});
