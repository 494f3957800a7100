import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  inlineTabs: {width: '100%', maxWidth: 360},
  content: {flex: 1},
});
