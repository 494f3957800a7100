import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  untouchable: {pointerEvents: 'none'},
  tracks: {height: 1.6 * sizes.touchTarget},
  trackRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  recordingFrame: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.progress,
    pointerEvents: 'none',
  },
  countdown: {
    margin: spacing.xs,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.progress,
    backgroundColor: colors.overlay,
  },
});
