import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'src/theme';

const ROW_HEIGHT = 32;

export const styles = StyleSheet.create({
  table: {flexDirection: 'row', gap: spacing.xxs},
  labels: {justifyContent: 'flex-end', paddingBottom: 1},
  label: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  column: {flex: 1, padding: 0, borderRadius: radii.md},
  columnHeader: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
  },
  cell: {
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
});
