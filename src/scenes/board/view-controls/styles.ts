import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: 6,
    left: 6,
    right: 6,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xxs,
    pointerEvents: 'box-none',
  },
  group: {gap: spacing.xxs, pointerEvents: 'box-none'},
  row: {flexDirection: 'row'},
});
