import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs},
  button: {flex: 1},
});
