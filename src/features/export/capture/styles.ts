import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    bottom: 0,
    left: '50%',
    width: spacing.md,
    height: spacing.md,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
