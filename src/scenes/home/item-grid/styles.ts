import {StyleSheet} from 'react-native';
import {CREATE_BUTTON_SIZE} from 'src/scenes/home/create-button/styles';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  grid: {marginHorizontal: -spacing.xxs},
  content: {paddingBottom: CREATE_BUTTON_SIZE + spacing.sm},
  cell: {paddingHorizontal: spacing.xxs, paddingBottom: spacing.xs},
});
