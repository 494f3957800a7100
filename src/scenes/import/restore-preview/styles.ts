import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'src/theme';

/** The two cards share a row wherever both can have this basis. */
const CARD_FLEX = {flexBasis: 300, flexGrow: 1, flexShrink: 1};

export const styles = StyleSheet.create({
  cards: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  summary: {...CARD_FLEX, gap: spacing.sm, padding: spacing.md},
  summaryIcon: {
    padding: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.headerBorder,
    backgroundColor: colors.selected,
  },
  contents: {
    ...CARD_FLEX,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: {flex: 1},
  changes: {maxWidth: '45%', textAlign: 'right'},
});
