import type {ViewRange} from 'src/domain/court/court';
import {
  computeCourtLayout,
  type CourtLayout,
  type Size,
} from 'src/domain/court/layout';

export const HEADER_HEIGHT = 114;

/**
 * Each size fits its view range. With the header, each side is a multiple of 48: encoders require 16,
 * and iOS captures whole points of 2 or 3 pixels. HEADER_HEIGHT is a multiple of 6 for the same reason.
 */
const COURT_SIZES: Record<ViewRange, Size> = {
  full: {width: 1200, height: 606},
  half: {width: 720, height: 798},
  goal: {width: 912, height: 606},
  center: {width: 816, height: 702},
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
