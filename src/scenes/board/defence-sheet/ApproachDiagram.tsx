import type {ReactElement} from 'react';
import {View} from 'react-native';
import {COURT_LENGTH_M} from 'src/domain/court/court';
import {PRESS_LINE_Y_M} from 'src/domain/defence/constants';
import type {Approach} from 'src/domain/flow/types';
import {styles} from './styles';

/** A small court, filled up to the approach's press line. */
export function ApproachDiagram({
  approach,
}: {
  readonly approach: Approach;
}): ReactElement {
  return (
    <View style={styles.diagram}>
      <View
        style={[
          styles.pressedArea,
          {flex: PRESS_LINE_Y_M[approach] / COURT_LENGTH_M},
        ]}
      />
      <View style={{flex: 1 - PRESS_LINE_Y_M[approach] / COURT_LENGTH_M}} />
    </View>
  );
}
