import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  palette: {flexGrow: 0, flexShrink: 0},
  items: {gap: spacing.xxs},
  item: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    overflow: 'hidden',
    borderRadius: radii.md,
  },
  wrappedItems: {flexDirection: 'row', flexWrap: 'wrap'},
  unselectedItem: {backgroundColor: colors.control},
  glyph: {position: 'absolute', pointerEvents: 'none'},
});
