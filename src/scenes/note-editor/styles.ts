import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.md},
  sidePanel: {flex: 2, maxWidth: 420, gap: spacing.xs},
  plan: {flex: 3, gap: spacing.xs},
  planContent: {gap: spacing.xs, paddingBottom: spacing.xs},
  doneButton: {marginTop: spacing.xs},
});
