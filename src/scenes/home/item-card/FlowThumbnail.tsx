import {useDeferredValue, type ReactElement} from 'react';
import {View} from 'react-native';
import {CourtThumbnail} from 'src/components/CourtThumbnail';
import type {Flow} from 'src/domain/flow/types';
import {styles} from './styles';

interface Props {
  readonly flow: Flow;
  readonly size: number;
}

/** Mounts the court in a background render, so that a card's text shows first and typing can interrupt the drawing. */
export function FlowThumbnail({flow, size}: Props): ReactElement {
  const isCourtMounted = useDeferredValue(true, false);
  return (
    <View style={[styles.tile, styles.courtTile, {width: size, height: size}]}>
      {isCourtMounted && <CourtThumbnail flow={flow} size={size} />}
    </View>
  );
}
