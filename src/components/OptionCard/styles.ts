import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingTop: spacing.xs,
    paddingBottom: 6,
  },
  label: {maxWidth: '100%'},
});
