import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  folderRow: {flexDirection: 'row', alignItems: 'center'},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs},
});
