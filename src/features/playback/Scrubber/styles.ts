import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from 'src/theme';

export const THUMB_SIZE = 20;

export const styles = StyleSheet.create({
  container: {flex: 1, height: sizes.touchTarget, justifyContent: 'center'},
  disabled: {opacity: 0.35},
  track: {
    height: 4,
    marginHorizontal: THUMB_SIZE / 2,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  fill: {
    height: 4,
    backgroundColor: colors.progress,
    backfaceVisibility: 'hidden',
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    backfaceVisibility: 'hidden',
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  slider: {
    ...StyleSheet.absoluteFill,
    opacity: 0.02,
  },
});
