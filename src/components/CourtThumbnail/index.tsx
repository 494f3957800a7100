import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {CourtDiagram} from 'src/components/Court/CourtDiagram';
import {computeCourtLayout} from 'src/domain/court/layout';
import {buildSprites} from 'src/domain/drawing/sprites';
import {listPaths} from 'src/domain/drawing/visiblePaths';
import type {FlowContent} from 'src/domain/flow/types';
import {simulateStart} from 'src/domain/simulation/simulateFlow';
import {styles} from './styles';

const THUMBNAIL_PATH_COUNT = 4;
const MIN_PIECE_RADIUS_SHARE = 0.04;

interface Props {
  readonly flow: FlowContent;
  readonly size: number;
}

/** The starting positions and first paths of a flow, in a square of `size` points. */
export const CourtThumbnail = memo(function CourtThumbnailView({
  flow,
  size,
}: Props): ReactElement {
  const simulation = simulateStart(flow);
  const layout = computeCourtLayout({
    width: size,
    height: size,
    viewRange: flow.viewRange,
    minPieceRadius:
      size * MIN_PIECE_RADIUS_SHARE * (flow.viewRange === 'full' ? 0.7 : 1),
  });
  return (
    <View aria-hidden style={[styles.frame, {width: size, height: size}]}>
      <Svg width={size} height={size}>
        <CourtDiagram
          layout={layout}
          paths={listPaths(simulation.timeline, 0, THUMBNAIL_PATH_COUNT)}
          sprites={buildSprites(flow, simulation)}
          tMs={0}
        />
      </Svg>
    </View>
  );
});
