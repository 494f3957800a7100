import type {ViewRange} from 'src/domain/court/court';
import {computeCourtLayout, type CourtLayout} from 'src/domain/court/layout';

/** The room beside or above the court that a 44 pt button needs. */
const BUTTON_MARGIN_PT = 56;

/**
 * Where the view controls go so that they cover no corner of the attacked half: across the top,
 * down both sides, down the left edge, or only in the More menu.
 */
export type ControlPlacement = 'top' | 'sides' | 'leftEdge' | 'menu';

export function getControlPlacement(
  {width, height, isRotated}: CourtLayout,
  viewRange: ViewRange,
): ControlPlacement {
  // The unzoomed layout decides, so that zooming does not move the buttons.
  const {origin} = computeCourtLayout({width, height, isRotated, viewRange});
  if (origin.y >= BUTTON_MARGIN_PT || (viewRange === 'center' && !isRotated)) {
    return 'top';
  }
  if (isRotated) {
    return 'leftEdge';
  }
  return origin.x >= BUTTON_MARGIN_PT ? 'sides' : 'menu';
}
