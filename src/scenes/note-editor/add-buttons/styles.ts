import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  button: {flexGrow: 1, paddingHorizontal: spacing.xs, borderStyle: 'dashed'},
});
