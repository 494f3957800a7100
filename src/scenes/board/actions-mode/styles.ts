import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  buttons: {
    width: '100%',
    gap: spacing.xxs,
    pointerEvents: 'box-none',
  },
  buttonRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  buttonColumn: {alignItems: 'flex-end'},
  leadingButtons: {alignItems: 'flex-start', justifyContent: 'flex-start'},
  compactButton: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 96,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxs,
    paddingHorizontal: 6,
    borderRadius: radii.md,
    backgroundColor: colors.overlay,
  },
  stackedButton: {width: 62, paddingHorizontal: 2},
  holderRing: {borderColor: colors.gold, backgroundColor: colors.goldSoft},
  winRing: {
    borderColor: colors.teal,
    borderStyle: 'dashed',
    backgroundColor: colors.border,
  },
});
