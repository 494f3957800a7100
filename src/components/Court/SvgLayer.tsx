import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import type {Size} from 'src/domain/court/layout';
import {styles} from './styles';

interface Props {
  readonly size: Size;
  readonly children: ReactNode;
}

/** An Svg that covers the court and ignores touches. */
export function SvgLayer({size, children}: Props): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={size.width} height={size.height}>
        {children}
      </Svg>
    </View>
  );
}
