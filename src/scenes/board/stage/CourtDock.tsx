import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from 'src/components/Text';
import type {Point} from 'src/domain/geometry/point';
import {useBoard} from 'src/scenes/board/BoardContext';
import {getControlPlacement} from 'src/scenes/board/view-controls/getControlPlacement';
import {useStage} from './StageContext';
import {styles} from './styles';

interface DockProps {
  /** The dock moves to the top when it would cover this point. */
  readonly avoidedPoint?: Point;
  readonly children: ReactNode;
}

const DOCK_CLEARANCE_PT = 110;
const MAX_DOCK_CLEARANCE_SHARE = 0.25;

/** Centres floating bars along the bottom of the court. */
export function CourtDock({avoidedPoint, children}: DockProps): ReactElement {
  const {layout} = useStage();
  const {viewRange} = useBoard().flow;
  const topStyle =
    getControlPlacement(layout, viewRange) === 'leftEdge'
      ? styles.rotatedTopDock
      : styles.topDock;
  const isAtTop =
    avoidedPoint !== undefined &&
    avoidedPoint.y >
      layout.height -
        Math.min(DOCK_CLEARANCE_PT, layout.height * MAX_DOCK_CLEARANCE_SHARE);
  return (
    <View style={[styles.dock, isAtTop ? topStyle : styles.bottomDock]}>
      {children}
    </View>
  );
}

export function CourtBar({children}: PropsWithChildren): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

interface HintProps {
  readonly text: string;
  /** The button that ends the state which the hint describes. */
  readonly children?: ReactNode;
}

/** Says what the next gesture on the court does. */
export function CourtHint({text, children}: HintProps): ReactElement {
  return (
    <View style={styles.hintRow}>
      <View style={styles.hint}>
        <Text variant="labelSmall" color="gold" aria-live="polite">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}
