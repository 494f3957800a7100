import {StyleSheet} from 'react-native';
import {spacing} from 'src/theme';

export const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', gap: spacing.sm},
  listPane: {flex: 1, gap: spacing.xs},
  sideListPane: {width: '44%', maxWidth: 400, gap: spacing.xs},
  previewPane: {flex: 1},
  covered: {opacity: 0, pointerEvents: 'none'},
  cover: StyleSheet.absoluteFill,
});
