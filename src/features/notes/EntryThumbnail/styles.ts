import {StyleSheet} from 'react-native';
import {colors, radii} from 'src/theme';

export const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.controlRaised,
  },
});
