import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {styles} from './styles';

/** A problem that cannot be fixed from the sheet, so unlike a Notice it has no action. */
export function Warning({message}: {readonly message: string}): ReactElement {
  return (
    <View role="alert" style={styles.warning}>
      <Icon name="alert-outline" size={20} color="warning" />
      <Text variant="labelSmall" style={styles.fill}>
        {message}
      </Text>
    </View>
  );
}
