import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  card: {minHeight: 66, paddingHorizontal: spacing.md},
  plain: {minHeight: 48, paddingVertical: 6, paddingHorizontal: spacing.xxs},
  texts: {flex: 1},
  switchTrack: {
    width: 46,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  switchTrackOn: {alignItems: 'flex-end', backgroundColor: colors.accent},
  switchThumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
