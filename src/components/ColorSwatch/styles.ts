import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from 'src/theme';

export const styles = StyleSheet.create({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: {borderColor: colors.text},
  swatch: {width: 24, height: 24, borderRadius: radii.pill},
});
