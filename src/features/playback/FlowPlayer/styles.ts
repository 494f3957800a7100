import {StyleSheet} from 'react-native';
import {courtColors, radii} from 'src/theme';

export const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: courtColors.surround,
  },
  fill: {flex: 1},
});
