import {useDeferredValue, type ReactElement} from 'react';
import {View} from 'react-native';
import {CourtThumbnail} from 'src/components/CourtThumbnail';
import type {Flow} from 'src/domain/flow/types';
import {styles} from './styles';

interface Props {
  readonly flow: Flow;
  readonly size: number;
}

/** Draws the court in a background render, so that a card's text shows first and typing can interrupt the drawing. */
export function FlowThumbnail({flow, size}: Props): ReactElement {
  const drawnFlow = useDeferredValue<Flow | null>(flow, null);
  return (
    <View style={[styles.tile, styles.courtTile, {width: size, height: size}]}>
      {drawnFlow && <CourtThumbnail flow={drawnFlow} size={size} />}
    </View>
  );
}
