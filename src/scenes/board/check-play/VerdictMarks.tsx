import type {ReactElement} from 'react';
import {G} from 'react-native-svg';
import {SvgLayer} from 'src/components/Court/SvgLayer';
import {ATTACKED_GOAL_CENTER} from 'src/domain/court/court';
import {toViewPoint, type CourtLayout} from 'src/domain/court/layout';
import {listVisiblePaths} from 'src/domain/drawing/visiblePaths';
import {
  getLastPoint,
  getPathLength,
  getPointAtLength,
  type Path,
} from 'src/domain/geometry/path';
import {
  findMinimum,
  getDistance,
  offsetToward,
  type Point,
} from 'src/domain/geometry/point';
import {useBoard} from 'src/scenes/board/BoardContext';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {VerdictGlyph} from './VerdictGlyph';

const MARK_RADII = 0.66;
/** The mark sits beside the lane's midpoint, clear of the action number. */
const MARK_OFFSET_RADII = 1.25;

function getMarkCenter(layout: CourtLayout, route: Path): Point {
  const points = route.map(position => toViewPoint(layout, position));
  const middle = getPointAtLength(points, getPathLength(points) / 2);
  const end = getLastPoint(points);
  const sidePoints = [-1, 1].map(sign =>
    offsetToward(
      middle,
      {
        x: middle.x + sign * (end.y - middle.y),
        y: middle.y - sign * (end.x - middle.x),
      },
      MARK_OFFSET_RADII * layout.pieceRadius,
    ),
  );
  // Defenders stand goal-side, so the other side is usually free.
  const goalCenter = toViewPoint(layout, ATTACKED_GOAL_CENTER);
  return (
    findMinimum(sidePoints, point => -getDistance(point, goalCenter)) ?? middle
  );
}

/** Marks each pass whose path is on the court with its verdict. */
export function VerdictMarks(): ReactElement {
  const {simulation, playback, passChecks} = useBoard();
  const {layout} = useStage();
  return (
    <SvgLayer size={layout}>
      {listVisiblePaths(simulation.timeline, playback.actionIndex).map(
        ({actionIndex, timedAction}) => {
          const check = passChecks.find(
            candidate => candidate.actionIndex === actionIndex,
          );
          const {x, y} = getMarkCenter(layout, timedAction.route);
          return (
            check && (
              <G
                key={actionIndex}
                testID={`verdict-${check.verdict}`}
                transform={`translate(${x} ${y}) scale(${layout.pieceRadius * MARK_RADII})`}>
                <VerdictGlyph verdict={check.verdict} />
              </G>
            )
          );
        },
      )}
    </SvgLayer>
  );
}
