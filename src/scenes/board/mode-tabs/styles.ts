import {StyleSheet} from 'react-native';
import {colors, sizes} from 'src/theme';

export const styles = StyleSheet.create({
  tabs: {flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border},
  tab: {flex: 1, minHeight: sizes.touchTarget, alignItems: 'center'},
  indicator: {width: 40, height: 2, marginBottom: 6},
  selectedIndicator: {backgroundColor: colors.progress},
});
