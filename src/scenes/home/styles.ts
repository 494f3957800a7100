import {StyleSheet} from 'react-native';
import {fonts, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  wordmark: {fontFamily: fonts.wordmark},
  list: {flexGrow: 1, gap: spacing.xs},
});
