import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'src/theme';

const BANNER_HEIGHT = 54;

export const styles = StyleSheet.create({
  slot: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    height: BANNER_HEIGHT,
    alignSelf: 'center',
  },
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 0,
    borderColor: colors.headerBorder,
    backgroundColor: colors.selected,
  },
  texts: {flex: 1},
  subtitle: {flexDirection: 'row', alignItems: 'center', gap: 6},
  adLabel: {
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.goldSoft,
  },
});
