import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  // The negative margin cancels the outer cells' padding.
  list: {marginHorizontal: -spacing.xxs},
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs},
  cell: {paddingHorizontal: spacing.xxs},
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
  },
  texts: {flex: 1, gap: spacing.xxs},
});
