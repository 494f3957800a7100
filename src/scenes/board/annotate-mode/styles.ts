import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from 'src/theme';

export const styles = StyleSheet.create({
  selection: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  sizeButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sizeSample: {
    width: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    transform: [{rotate: '-45deg'}],
  },
});
