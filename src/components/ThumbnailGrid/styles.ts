import {StyleSheet} from 'react-native';
import {sizes, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  grid: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
});
