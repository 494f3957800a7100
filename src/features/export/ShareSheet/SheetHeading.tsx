import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from 'src/components/Text';
import {styles} from './styles';

interface Props {
  readonly leading: ReactNode;
  readonly title: string;
  readonly subtitle: string;
}

export function SheetHeading({leading, title, subtitle}: Props): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.fill}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}
