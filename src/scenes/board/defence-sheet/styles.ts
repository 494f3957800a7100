import {StyleSheet} from 'react-native';
import {courtColors, pieceColors, radii, sizes, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  approaches: {flexDirection: 'row', gap: 6},
  approach: {flex: 1, borderRadius: radii.md, paddingHorizontal: 0},
  diagram: {
    width: 48,
    height: 24,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 3,
    borderWidth: 1,
    borderColor: courtColors.line,
    backgroundColor: courtColors.floor,
  },
  pressedArea: {backgroundColor: pieceColors.blue.fill},
  sliders: {marginTop: spacing.xxs},
  markRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
});
