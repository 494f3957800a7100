import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  root: {
    flex: 1,
    gap: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colors.screen,
  },
  content: {flex: 1, gap: spacing.xs},
  narrow: {width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center'},
});
