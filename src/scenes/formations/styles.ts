import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  content: {gap: spacing.xs},
  hint: {padding: spacing.xs},
  unsavedCard: {gap: spacing.sm},
  summary: {flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1, gap: 2, marginLeft: spacing.sm},
});
