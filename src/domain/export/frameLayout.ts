import type {ViewRange} from 'src/domain/court/court';
import {
  computeCourtLayout,
  type CourtLayout,
  type Size,
} from 'src/domain/court/layout';

export const HEADER_HEIGHT = 112;

/** Each size fits its view range. With the header, each side is a multiple of 16, as encoders require. */
const COURT_SIZES: Record<ViewRange, Size> = {
  full: {width: 1184, height: 608},
  half: {width: 720, height: 816},
  goal: {width: 928, height: 608},
  center: {width: 816, height: 720},
};

/** A video frame or an image: the header, and the court below it. */
export interface FrameLayout extends Size {
  readonly court: CourtLayout;
}

/** Returns the layout of a court that is `width` wide. The full court attacks rightwards. */
export function computeDiagramLayout(
  viewRange: ViewRange,
  width: number,
): CourtLayout {
  const size = COURT_SIZES[viewRange];
  return computeCourtLayout({
    width,
    height: Math.round((width * size.height) / size.width),
    viewRange,
    isRotated: viewRange === 'full',
  });
}

export function computeFrameLayout(viewRange: ViewRange): FrameLayout {
  const court = computeDiagramLayout(viewRange, COURT_SIZES[viewRange].width);
  return {width: court.width, height: HEADER_HEIGHT + court.height, court};
}
