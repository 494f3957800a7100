import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  card: {
    padding: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.selected},
});
