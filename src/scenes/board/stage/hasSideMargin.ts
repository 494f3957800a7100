import type {CourtLayout} from 'src/domain/court/layout';

const MIN_SIDE_MARGIN_PT = 38;

/** True when the stage has room beside the court, so that controls stack there instead of covering it. */
export function hasSideMargin({isRotated, origin}: CourtLayout): boolean {
  return !isRotated && origin.x >= MIN_SIDE_MARGIN_PT;
}
