import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Modal, ScrollView, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {Button} from 'src/components/Button';
import {Text} from 'src/components/Text';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

interface Props {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

/** Confirms a destructive step. It is open while it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const t = useTranslation();
  // A modal is drawn above every scene, so it hides while another scene, such as Import, is on top.
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <ScrollView>
            <Text color="textSecondary">{message}</Text>
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              variant="danger"
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
