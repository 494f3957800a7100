import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  form: {gap: spacing.xs, paddingBottom: spacing.xs},
  kinds: {flexDirection: 'row', gap: spacing.xs},
  kindCard: {flex: 1, gap: 2},
  inlineKindCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  samples: {marginTop: spacing.xs},
});
