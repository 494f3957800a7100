import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row', gap: 6},
  tool: {flex: 1},
});
