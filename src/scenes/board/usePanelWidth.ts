import {clampNumber} from 'src/domain/geometry/point';
import type {NumberRange} from 'src/domain/limits';
import {useWindowLayout} from 'src/theme/useWindowLayout';

const PANEL_WIDTH_SHARE = 0.4;
const PANEL_WIDTH_RANGE: NumberRange = {min: 296, max: 366};

/** Returns the width of the side panel in landscape, or null in portrait. */
export function usePanelWidth(): number | null {
  const {width, isLandscape} = useWindowLayout();
  return isLandscape
    ? clampNumber(
        Math.round(width * PANEL_WIDTH_SHARE),
        PANEL_WIDTH_RANGE.min,
        PANEL_WIDTH_RANGE.max,
      )
    : null;
}
