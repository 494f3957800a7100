import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {styles} from './styles';

/** Lays out its children in one column on a phone, and in two in a wider window. */
export function ColumnGrid({children}: PropsWithChildren): ReactElement {
  const isWide = useWindowLayout().columnCount > 1;
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, isWide && styles.halfCell]}>{child}</View>
      ))}
    </View>
  );
}
