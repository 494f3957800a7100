import {StyleSheet} from 'react-native';
import {colors, primaryGradient, radii, shadows, spacing} from 'src/theme';

export const CREATE_BUTTON_SIZE = 60;

export const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.xxs,
    bottom: spacing.xs,
    width: CREATE_BUTTON_SIZE,
    height: CREATE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: primaryGradient[0],
    boxShadow: shadows.primary,
  },
});
