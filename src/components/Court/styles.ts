import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  // Hiding the back face gives a sprite its own compositing layer, so moving it repaints nothing.
  sprite: {position: 'absolute', top: 0, left: 0, backfaceVisibility: 'hidden'},
});
