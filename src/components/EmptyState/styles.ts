import {StyleSheet} from 'react-native';
import {colors, radii, shadows, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  iconFrame: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.headerBorder,
    backgroundColor: colors.selected,
    boxShadow: shadows.header,
  },
  text: {width: '100%', maxWidth: 340},
  buttons: {
    width: '100%',
    maxWidth: 340,
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
