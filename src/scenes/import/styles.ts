import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  statusLine: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs},
  statusText: {flex: 1},
  failure: {
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.warningSurface,
  },
});
