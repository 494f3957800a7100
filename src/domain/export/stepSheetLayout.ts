import type {CourtLayout, Size} from 'src/domain/court/layout';
import type {FlowContent} from 'src/domain/flow/types';
import type {Point} from 'src/domain/geometry/point';
import type {Simulation} from 'src/domain/simulation/simulateFlow';
import {HEADER_HEIGHT, computeDiagramLayout} from './frameLayout';
import {buildMomentStill, buildOverviewStill, type Still} from './stills';

export const PANEL_GAP = 28;
export const PANEL_CAPTION_HEIGHT = 60;
export const LEGEND_HEIGHT = 56;
const MIN_GRID_WIDTH = 900;
const PANEL_WIDTH = 400;
const FULL_COURT_PANEL_WIDTH = 620;

interface Step {
  /** The index of the action that starts here, or the name of a panel that shows none. */
  readonly subject: number | 'start' | 'end';
  readonly still: Still;
}

export type StepPanel = Step & Point;

export interface StepSheetLayout extends Size {
  readonly court: CourtLayout;
  readonly panels: readonly StepPanel[];
}

/** Returns the start of each playable action, without the paths that have ended, then the final positions. */
function listSteps(
  flow: FlowContent,
  {timeline, durationMs}: Simulation,
): Step[] {
  if (timeline.actions.length === 0) {
    return [{subject: 'start', still: buildOverviewStill(flow, timeline)}];
  }
  const actionSteps = timeline.actions.map(({motionStartMs}, actionIndex) => {
    const still = buildMomentStill(flow, timeline, {
      tMs: motionStartMs,
      actionIndex,
    });
    return {
      subject: actionIndex,
      still: {...still, paths: still.paths.filter(path => !path.isFaded)},
    };
  });
  return [
    ...actionSteps,
    {subject: 'end', still: {tMs: durationMs, paths: [], annotations: []}},
  ];
}

/** Arranges the panels in a grid that is close to a square. */
export function computeStepSheetLayout(
  flow: FlowContent,
  simulation: Simulation,
): StepSheetLayout {
  const steps = listSteps(flow, simulation);
  const minCourt = computeDiagramLayout(
    flow.viewRange,
    flow.viewRange === 'full' ? FULL_COURT_PANEL_WIDTH : PANEL_WIDTH,
  );
  const panelAspectRatio =
    minCourt.width / (PANEL_CAPTION_HEIGHT + minCourt.height);
  const columnCount = Math.round(Math.sqrt(steps.length / panelAspectRatio));
  const rowCount = Math.ceil(steps.length / columnCount);
  const court = computeDiagramLayout(
    flow.viewRange,
    Math.max(minCourt.width, MIN_GRID_WIDTH / columnCount),
  );
  const columnWidth = court.width + PANEL_GAP;
  const rowHeight = PANEL_CAPTION_HEIGHT + court.height + PANEL_GAP;
  const gridTop = HEADER_HEIGHT + PANEL_GAP;
  const hasLegend = simulation.timeline.actions.length > 0;
  return {
    width: PANEL_GAP + columnCount * columnWidth,
    height: gridTop + rowCount * rowHeight + (hasLegend ? LEGEND_HEIGHT : 0),
    court,
    panels: steps.map((step, index) => ({
      ...step,
      x: PANEL_GAP + (index % columnCount) * columnWidth,
      y: gridTop + Math.floor(index / columnCount) * rowHeight,
    })),
  };
}
