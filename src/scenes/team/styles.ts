import {StyleSheet} from 'react-native';
import {colors, pieceColors, radii, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.xs},
  buttonRow: {flexDirection: 'row', gap: spacing.xs},
  fill: {flex: 1},
  hint: {padding: spacing.xs},
  teamCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
  crest: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.goldSoft,
  },
  memberCard: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: spacing.xxs,
  },
  member: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  shirtNumber: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: pieceColors.red.outline,
    backgroundColor: colors.accent,
  },
});
