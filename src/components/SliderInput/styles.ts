import {Platform, StyleSheet, type ViewStyle} from 'react-native';
import {sizes} from 'src/theme';

export const styles = StyleSheet.create({
  // In a row, Android's SeekBar stretches to the full height of the touch target.
  slider: {
    height: sizes.touchTarget,
    ...Platform.select<ViewStyle>({android: {flexDirection: 'row'}}),
  },
});
