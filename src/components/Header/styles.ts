import {StyleSheet} from 'react-native';
import {colors, radii, shadows, sizes, spacing} from 'src/theme';

export const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.headerBorder,
    backgroundColor: colors.header,
    boxShadow: shadows.header,
  },
  leading: {width: 56, alignItems: 'center'},
  backButton: {
    width: 48,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  backOutline: {position: 'absolute'},
  title: {flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center'},
  buttons: {
    minWidth: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
