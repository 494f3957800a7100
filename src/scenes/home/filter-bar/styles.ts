import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  // The chips' touch targets are taller than their pills, which already leaves part of the gap.
  column: {gap: spacing.xxs, marginBottom: -spacing.xxs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  inlineSearch: {width: '33%'},
  inlineChips: {flex: 1},
  fullWidthChips: {flexGrow: 0, marginHorizontal: -spacing.sm},
  fullWidthChipsContent: {paddingHorizontal: spacing.sm},
  chip: {maxWidth: 220, marginRight: spacing.xs},
});
