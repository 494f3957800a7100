import type {ReactElement} from 'react';
import {Modal} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {FlowPickerScreen, type FlowPickerProps} from './FlowPickerScreen';

interface Props extends FlowPickerProps {
  readonly isOpen: boolean;
}

/** A full-screen modal rather than a Sheet, whose scroll view would defeat the list's virtualisation. */
export function FlowPicker({isOpen, ...pickerProps}: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'slide'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={pickerProps.onClose}>
      <FlowPickerScreen {...pickerProps} />
    </Modal>
  );
}
