import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  footer: {gap: spacing.xs, marginTop: spacing.xs},
  row: {flexDirection: 'row', gap: spacing.xs},
  button: {flex: 1},
});
