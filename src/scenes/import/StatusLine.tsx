import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {styles} from './styles';

interface Props {
  readonly tone: keyof typeof TONES;
  readonly message: string;
}

const TONES = {
  positive: {icon: 'check-circle-outline', color: 'teal'},
  neutral: {icon: 'information-outline', color: 'gold'},
  warning: {icon: 'alert-outline', color: 'warning'},
} as const;

export function StatusLine({tone, message}: Props): ReactElement {
  const {icon, color} = TONES[tone];
  return (
    <View style={styles.statusLine}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="labelSmall" color={color} style={styles.statusText}>
        {message}
      </Text>
    </View>
  );
}
