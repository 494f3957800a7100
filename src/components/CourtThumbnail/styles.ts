import {StyleSheet} from 'react-native';
import {courtColors, radii} from 'src/theme';

export const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: courtColors.surround,
    pointerEvents: 'none',
  },
});
