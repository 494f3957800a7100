import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.sm},
  column: {gap: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
  panel: {gap: spacing.xxs, paddingVertical: spacing.xs},
  privacy: {gap: spacing.xs, padding: spacing.md},
  about: {alignItems: 'center', paddingVertical: spacing.lg},
});
