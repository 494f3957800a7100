import type {ReactElement} from 'react';
import {Circle, G} from 'react-native-svg';
import {
  hasRoomForText,
  toViewPoint,
  type CourtLayout,
} from 'src/domain/court/layout';
import type {VisiblePath} from 'src/domain/drawing/visiblePaths';
import {
  getPathLength,
  getPointAtLength,
  trimPath,
  type Path,
} from 'src/domain/geometry/path';
import {colors, courtColors} from 'src/theme';
import {CenteredText} from './CenteredText';
import {PathArrow} from './PathArrow';

const FADED_OPACITY = 0.4;
const STROKE_RADII = 0.155;
const MIN_STROKE_PT = 1;
/** An arrow keeps at least this share of its route, however close its pieces stand. */
const MIN_DRAWN_SHARE = 0.4;

interface Props {
  readonly layout: CourtLayout;
  readonly paths: readonly VisiblePath[];
}

/** Converts `route` to view coordinates and shortens it to clear the pieces at its ends. */
function projectRoute(
  layout: CourtLayout,
  route: Path,
  endsAtPiece: boolean,
): Path {
  const points = route.map(position => toViewPoint(layout, position));
  const maxGap = (getPathLength(points) * (1 - MIN_DRAWN_SHARE)) / 2;
  return trimPath(
    points,
    Math.min(maxGap, layout.pieceRadius),
    endsAtPiece ? Math.min(maxGap, layout.pieceRadius * 1.25) : 0,
  );
}

function ActionPath({
  layout,
  path,
}: {
  readonly layout: CourtLayout;
  readonly path: VisiblePath;
}): ReactElement {
  const {action, route, receiverRoute} = path.timedAction;
  const {pieceRadius} = layout;
  const unit = Math.max(MIN_STROKE_PT, pieceRadius * STROKE_RADII);
  const points = projectRoute(layout, route, action.type !== 'shot');
  const start = toViewPoint(layout, route[0]);
  const badgeCenter = getPointAtLength(points, getPathLength(points) * 0.45);
  const hasDetail = hasRoomForText(layout);
  return (
    <G testID={`path-${path.actionIndex}`}>
      <G
        strokeOpacity={path.isFaded ? FADED_OPACITY : 1}
        fillOpacity={path.isFaded ? FADED_OPACITY : 1}>
        {hasDetail && (action.type === 'run' || action.type === 'dribble') && (
          <Circle
            cx={start.x}
            cy={start.y}
            r={pieceRadius * 0.85}
            fill={courtColors.ghost}
            stroke={colors.borderStrong}
          />
        )}
        {receiverRoute && (
          <PathArrow
            points={projectRoute(layout, receiverRoute, true)}
            type="run"
            unit={unit}
          />
        )}
        <PathArrow
          points={points}
          type={action.type}
          unit={unit}
          isBlock={action.isBlock}
          passStyle={action.passStyle}
        />
      </G>
      {hasDetail && (
        <>
          <Circle
            cx={badgeCenter.x}
            cy={badgeCenter.y}
            r={pieceRadius * 0.56}
            fill={colors.header}
            stroke={colors.borderStrong}
          />
          <CenteredText
            {...badgeCenter}
            text={String(path.actionIndex + 1)}
            fontSize={pieceRadius * 0.68}
            color={path.isFaded ? colors.textSecondary : colors.text}
          />
        </>
      )}
    </G>
  );
}

export function ActionPaths({layout, paths}: Props): ReactElement {
  return (
    <>
      {paths.map(path => (
        <ActionPath
          key={path.timedAction.action.id}
          layout={layout}
          path={path}
        />
      ))}
    </>
  );
}
