import {StyleSheet} from 'react-native';
import {THUMB_SIZE} from 'src/features/playback/Scrubber/styles';
import {colors, radii, sizes, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  card: {flex: 1, padding: 0, overflow: 'hidden'},
  cardContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  text: {width: '100%', maxWidth: sizes.contentMaxWidth},
  // A tablet is held up and read from a distance.
  tabletTitle: {fontSize: 48, lineHeight: 60},
  tabletDescription: {fontSize: 22, lineHeight: 30},
  track: {
    flex: 1,
    height: 4,
    marginHorizontal: THUMB_SIZE / 2,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  fill: {flex: 1, transformOrigin: 'left', backgroundColor: colors.progress},
});
