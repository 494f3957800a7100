import {StyleSheet} from 'react-native';
import {colors, radii, shadows, sizes} from 'src/theme';

export const styles = StyleSheet.create({
  plain: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  control: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  overlay: {backgroundColor: colors.overlay},
  accent: {backgroundColor: colors.accent, boxShadow: shadows.primary},
  selected: {borderColor: colors.accent, backgroundColor: colors.selected},
});
