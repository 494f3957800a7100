import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  fill: {flex: 1},
  presets: {flexDirection: 'row', gap: spacing.xxs, paddingRight: spacing.xxs},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xxs,
  },
  link: {flexGrow: 1},
  editButtons: {flexGrow: 1, gap: spacing.xxs},
  doneButton: {flexGrow: 1, marginLeft: spacing.xxs},
});
