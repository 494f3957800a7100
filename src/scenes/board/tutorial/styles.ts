import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  // The height fits every step, so that the court does not resize between them.
  card: {
    minHeight: 128,
    gap: spacing.xs,
    marginBottom: 'auto',
    paddingHorizontal: spacing.md,
    borderColor: colors.headerBorder,
  },
  progress: {flexDirection: 'row', gap: 6, marginTop: spacing.xxs},
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  reachedSegment: {backgroundColor: colors.progress},
  hand: {position: 'absolute', pointerEvents: 'none'},
});
