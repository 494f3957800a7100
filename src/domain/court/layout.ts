import {clampNumber, type Point} from 'src/domain/geometry/point';
import {
  COURT_LENGTH_M,
  COURT_WIDTH_M,
  VIEW_RANGE_BOUNDS,
  type ViewRange,
} from './court';

const SIDE_MARGIN_M = 1.3;
const END_MARGIN_M = 1.7;
const PIECE_RADIUS_M = 0.85;
const MIN_PIECE_RADIUS_PT = 12;
/** Zooming stops enlarging the pieces here, so that it separates crowded ones. */
const MAX_ZOOMED_PIECE_RADIUS_PT = 20;
export const MAX_ZOOM_FACTOR = 4;

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface CourtZoom {
  readonly factor: number;
  /** The position, in metres, at the centre of the view. */
  readonly center: Point;
}

/** Maps metres to the points of a view. */
export interface CourtLayout extends Size {
  /** True when the attack runs rightwards instead of upwards. */
  readonly isRotated: boolean;
  readonly pointsPerMetre: number;
  /** The view coordinates of the position (0, 0). */
  readonly origin: Point;
  readonly pieceRadius: number;
}

export interface CourtLayoutOptions extends Size {
  readonly viewRange: ViewRange;
  readonly isRotated?: boolean;
  readonly zoom?: CourtZoom | null;
  readonly minPieceRadius?: number;
}

/** Keeps a view that spans `visibleM` inside the court's margins. */
function clampCenter(
  centerM: number,
  visibleM: number,
  courtM: number,
  marginM: number,
): number {
  const minCenterM = Math.min(visibleM / 2 - marginM, courtM / 2);
  return clampNumber(centerM, minCenterM, courtM - minCenterM);
}

export function computeCourtLayout(options: CourtLayoutOptions): CourtLayout {
  const {
    width,
    height,
    viewRange,
    isRotated = false,
    zoom,
    minPieceRadius = MIN_PIECE_RADIUS_PT,
  } = options;
  const [acrossPt, alongPt] = isRotated ? [height, width] : [width, height];
  const {minY, maxY} = VIEW_RANGE_BOUNDS[viewRange];
  const startY = minY === 0 ? -END_MARGIN_M : minY;
  const endY = maxY === COURT_LENGTH_M ? maxY + END_MARGIN_M : maxY;
  const fittedScale = Math.min(
    acrossPt / (COURT_WIDTH_M + 2 * SIDE_MARGIN_M),
    alongPt / (endY - startY),
  );
  const pointsPerMetre = fittedScale * (zoom?.factor ?? 1);
  const showsWholeLength =
    alongPt / fittedScale >= COURT_LENGTH_M + 2 * END_MARGIN_M;
  const fittedCenterY = showsWholeLength
    ? COURT_LENGTH_M / 2
    : (startY + endY) / 2;
  const center = zoom
    ? {
        x: clampCenter(
          zoom.center.x,
          acrossPt / pointsPerMetre,
          COURT_WIDTH_M,
          SIDE_MARGIN_M,
        ),
        y: clampCenter(
          zoom.center.y,
          alongPt / pointsPerMetre,
          COURT_LENGTH_M,
          2 * END_MARGIN_M,
        ),
      }
    : {x: COURT_WIDTH_M / 2, y: fittedCenterY};
  const origin = isRotated
    ? {
        x: width / 2 + center.y * pointsPerMetre,
        y: height / 2 - center.x * pointsPerMetre,
      }
    : {
        x: width / 2 - center.x * pointsPerMetre,
        y: height / 2 - center.y * pointsPerMetre,
      };
  const pieceRadius = Math.max(
    minPieceRadius,
    PIECE_RADIUS_M * fittedScale,
    Math.min(PIECE_RADIUS_M * pointsPerMetre, MAX_ZOOMED_PIECE_RADIUS_PT),
  );
  return {width, height, isRotated, pointsPerMetre, origin, pieceRadius};
}

export function toViewPoint(layout: CourtLayout, position: Point): Point {
  'worklet';
  const {origin, pointsPerMetre} = layout;
  return layout.isRotated
    ? {
        x: origin.x - position.y * pointsPerMetre,
        y: origin.y + position.x * pointsPerMetre,
      }
    : {
        x: origin.x + position.x * pointsPerMetre,
        y: origin.y + position.y * pointsPerMetre,
      };
}

export function toCourtPosition(layout: CourtLayout, viewPoint: Point): Point {
  'worklet';
  const offsetX = (viewPoint.x - layout.origin.x) / layout.pointsPerMetre;
  const offsetY = (viewPoint.y - layout.origin.y) / layout.pointsPerMetre;
  return layout.isRotated
    ? {x: offsetY, y: -offsetX}
    : {x: offsetX, y: offsetY};
}

export function isPositionVisible(
  layout: CourtLayout,
  position: Point,
): boolean {
  const {x, y} = toViewPoint(layout, position);
  return x >= 0 && x <= layout.width && y >= 0 && y <= layout.height;
}

const MIN_LABELLED_PIECE_RADIUS_PT = 7;

/** False for thumbnails, whose pieces are too small to carry numbers or names. */
export function hasRoomForText({
  pieceRadius,
}: Pick<CourtLayout, 'pieceRadius'>): boolean {
  return pieceRadius >= MIN_LABELLED_PIECE_RADIUS_PT;
}
