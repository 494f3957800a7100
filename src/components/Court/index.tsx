import {useMemo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import type {DerivedValue} from 'react-native-reanimated';
import type {CourtLayout} from 'src/domain/court/layout';
import {buildSprites} from 'src/domain/drawing/sprites';
import {listVisiblePaths} from 'src/domain/drawing/visiblePaths';
import {listAnnotationsAt} from 'src/domain/flow/annotations';
import type {FlowContent} from 'src/domain/flow/types';
import type {Simulation} from 'src/domain/simulation/simulateFlow';
import {ActionPaths} from './ActionPaths';
import {AnnotationShapes} from './AnnotationShapes';
import {CourtMarkings} from './CourtMarkings';
import {SpriteView, type PieceDrag} from './SpriteView';
import {styles} from './styles';
import {SvgLayer} from './SvgLayer';

interface Props {
  readonly flow: FlowContent;
  readonly simulation: Simulation;
  readonly layout: CourtLayout;
  readonly playheadMs: DerivedValue<number>;
  /** The current action, which selects the paths and annotations. */
  readonly actionIndex: number;
  readonly arePathsVisible?: boolean;
  /** An annotation that the caller draws itself. */
  readonly hiddenAnnotationId?: string | null;
  readonly drag?: DerivedValue<PieceDrag | null>;
  /** Views drawn between the paths and the pieces. */
  readonly underlay?: ReactNode;
}

/** The animated court. It renders when the current action changes, never per frame. */
export function Court({
  flow,
  simulation,
  layout,
  playheadMs,
  actionIndex,
  arePathsVisible = true,
  hiddenAnnotationId,
  drag,
  underlay,
}: Props): ReactElement {
  const sprites = useMemo(
    () => buildSprites(flow, simulation),
    [flow, simulation],
  );
  const annotations = listAnnotationsAt(flow, actionIndex).filter(
    ({id}) => id !== hiddenAnnotationId,
  );
  return (
    <View style={styles.layer}>
      <SvgLayer size={layout}>
        <CourtMarkings layout={layout} gridOn={flow.gridOn} />
      </SvgLayer>
      {arePathsVisible && (
        <SvgLayer size={layout}>
          <ActionPaths
            layout={layout}
            paths={listVisiblePaths(simulation.timeline, actionIndex)}
          />
        </SvgLayer>
      )}
      {underlay}
      {sprites.map(sprite => (
        <SpriteView
          key={sprite.key}
          sprite={sprite}
          layout={layout}
          playheadMs={playheadMs}
          drag={drag}
        />
      ))}
      {annotations.length > 0 && (
        <SvgLayer size={layout}>
          <AnnotationShapes layout={layout} annotations={annotations} />
        </SvgLayer>
      )}
    </View>
  );
}
