import {StyleSheet} from 'react-native';
import {colors, courtColors, radii, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  card: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: 0},
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    paddingRight: 0,
  },
  texts: {flex: 1, gap: 2},
  pin: {
    position: 'absolute',
    top: spacing.xs,
    right: 13,
    pointerEvents: 'none',
  },
  badges: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.xxs,
  },
  badge: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.controlRaised,
  },
  tagBadge: {flexShrink: 1, minWidth: spacing.xl, maxWidth: '52%'},
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.control,
  },
  courtTile: {backgroundColor: courtColors.floor},
  warningTile: {backgroundColor: colors.warningSurface},
  ring: {position: 'absolute', pointerEvents: 'none'},
  minutesUnit: {marginTop: -spacing.xxs},
});
