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

/** Returns only the content that affects a thumbnail. */
function pickDrawnContent(flow: FlowContent): FlowContent {
  return {
    kind: flow.kind,
    setPlay: flow.setPlay,
    defenceMode: flow.defenceMode,
    ballTimingMode: flow.ballTimingMode,
    viewRange: flow.viewRange,
    gridOn: false,
    pieces: flow.pieces,
    actions: flow.actions.slice(0, THUMBNAIL_PATH_COUNT),
    defenceSettings: flow.defenceSettings,
    defenderTracks: flow.defenderTracks.map(track => ({
      ...track,
      keyframes: track.keyframes.slice(0, 1),
    })),
    annotations: [],
  };
}

/** Compares by value, because each database query returns new objects. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    previous.size === next.size &&
    (previous.flow === next.flow ||
      JSON.stringify(pickDrawnContent(previous.flow)) ===
        JSON.stringify(pickDrawnContent(next.flow)))
  );
}

function CourtThumbnailView({flow, size}: Props): ReactElement {
  const content = pickDrawnContent(flow);
  const simulation = simulateStart(content);
  const layout = computeCourtLayout({
    width: size,
    height: size,
    viewRange: content.viewRange,
    minPieceRadius:
      size * MIN_PIECE_RADIUS_SHARE * (content.viewRange === 'full' ? 0.7 : 1),
  });
  return (
    <View aria-hidden style={[styles.frame, {width: size, height: size}]}>
      <Svg width={size} height={size}>
        <CourtDiagram
          layout={layout}
          paths={listPaths(simulation.timeline, 0, THUMBNAIL_PATH_COUNT)}
          sprites={buildSprites(content, simulation)}
          tMs={0}
        />
      </Svg>
    </View>
  );
}

/** The starting positions and first paths of a flow, in a square of `size` points. */
export const CourtThumbnail = memo(CourtThumbnailView, arePropsEqual);
