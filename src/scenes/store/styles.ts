import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  content: {gap: spacing.xs, paddingTop: spacing.xxs},
  columns: {flexDirection: 'row', alignItems: 'flex-start'},
  centered: {flexGrow: 1, alignItems: 'center'},
  column: {flex: 1},
  summary: {alignItems: 'center', gap: spacing.xs, padding: spacing.sm},
  usage: {
    minHeight: spacing.xl,
    alignSelf: 'stretch',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  slots: {flexDirection: 'row', gap: spacing.xxs},
  slot: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  usedSlot: {backgroundColor: colors.progress},
  footnote: {padding: spacing.xs},
});
