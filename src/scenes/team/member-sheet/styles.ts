import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  fields: {flexDirection: 'row', gap: spacing.xs},
  number: {flex: 3},
  name: {flex: 5},
});
