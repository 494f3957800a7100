import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from 'src/theme';

export const CARD_GAP = 6;

export const styles = StyleSheet.create({
  container: {flexDirection: 'row'},
  fill: {flex: 1},
  cards: {gap: CARD_GAP},
  card: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 0,
    paddingHorizontal: 10,
    borderRadius: radii.md,
  },
  invalidCard: {
    borderColor: colors.warning,
    backgroundColor: colors.warningSurface,
  },
  unreachableCard: {borderStyle: 'dashed', backgroundColor: colors.screen},
  labels: {flexGrow: 1},
  empty: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});
