import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  list: {marginHorizontal: -spacing.xxs},
  cell: {paddingHorizontal: spacing.xxs, paddingBottom: spacing.xs},
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
  },
  texts: {flex: 1},
  badge: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selectedBadge: {borderColor: colors.accent, backgroundColor: colors.accent},
  addButton: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
  },
});
