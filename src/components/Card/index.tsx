import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Touchable, type TouchableProps} from 'src/components/Touchable';
import {styles} from './styles';

interface Props extends TouchableProps {
  readonly isSelected?: boolean;
}

/** A surface that is touchable when it has `onPress`. */
export function Card({
  isSelected,
  style,
  children,
  ...touchableProps
}: Props): ReactElement {
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  return touchableProps.onPress ? (
    <Touchable style={cardStyle} {...touchableProps}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle} testID={touchableProps.testID}>
      {children}
    </View>
  );
}
