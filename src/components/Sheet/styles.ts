import {StyleSheet} from 'react-native';
import {colors, radii, shadows, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  container: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
  untouchable: {pointerEvents: 'none'},
  backdrop: {...StyleSheet.absoluteFill, backgroundColor: colors.backdrop},
  backdropButton: {flex: 1},
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.headerBorder,
    backgroundColor: colors.sheet,
    boxShadow: shadows.sheet,
  },
  handle: {height: spacing.lg, alignItems: 'center', justifyContent: 'center'},
  handleIndicator: {
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  content: {gap: spacing.xs, paddingHorizontal: spacing.md},
});
