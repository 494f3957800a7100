import {Platform, StyleSheet, type TextStyle} from 'react-native';
import {colors, fonts, radii, sizes, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  header: {minHeight: sizes.header, flexDirection: 'row', alignItems: 'center'},
  // The padding keeps the last italic letter from being clipped.
  wordmark: {
    flexShrink: 1,
    paddingRight: spacing.xxs,
    fontFamily: fonts.wordmark,
    // iOS skips a family's italic faces unless the style asks for one.
    ...Platform.select<TextStyle>({ios: {fontStyle: 'italic'}}),
  },
  center: {flex: 1, alignItems: 'center'},
  padded: {paddingHorizontal: spacing.md},
  counter: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginRight: spacing.xxs,
  },
  counterPill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.goldSoft,
    backgroundColor: colors.control,
  },
});
