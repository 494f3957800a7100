import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: 6,
    left: 6,
    right: 6,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  group: {flexDirection: 'row', gap: spacing.xxs, pointerEvents: 'box-none'},
  stacked: {flexDirection: 'column-reverse'},
});
