import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  landscape: {flexDirection: 'row'},
  panel: {gap: 6},
});
