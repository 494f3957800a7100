import {StyleSheet} from 'react-native';
import {shadows, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  column: {flex: 1, maxWidth: 400, alignSelf: 'stretch'},
  showAllButton: {alignSelf: 'center'},
  illustration: {
    overflow: 'hidden',
    boxShadow: shadows.header,
    transform: [{rotate: '-4deg'}],
  },
});
