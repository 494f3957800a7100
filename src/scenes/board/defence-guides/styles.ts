import {StyleSheet} from 'react-native';
import {courtColors} from 'src/theme';

export const LINE_LENGTH = 100;

export const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    width: LINE_LENGTH,
    height: 1.5,
    backgroundColor: courtColors.markLine,
  },
  playButton: {position: 'absolute', right: 6, bottom: 6},
});
