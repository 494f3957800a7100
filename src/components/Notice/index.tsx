import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import {useAnnouncement} from 'src/components/useAnnouncement';
import {styles} from './styles';

interface Props {
  readonly message: string;
  readonly actionLabel: string;
  readonly onAction: () => void;
}

/** A warning that stays until its cause is fixed. */
export function Notice({message, actionLabel, onAction}: Props): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.notice}>
      <Icon name="alert-outline" size={20} color="warning" />
      <Text variant="labelSmall" style={styles.message}>
        {message}
      </Text>
      <Touchable onPress={() => onAction()} style={styles.action}>
        <Text variant="label" color="warning" isCentered>
          {actionLabel}
        </Text>
      </Touchable>
    </View>
  );
}
