import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  labels: {flexDirection: 'row', gap: spacing.xs, marginBottom: -spacing.xs},
  label: {flex: 1},
});
