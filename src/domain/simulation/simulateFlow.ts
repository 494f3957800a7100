import {
  simulateDefence,
  type MarkHistory,
} from 'src/domain/defence/simulateDefence';
import type {Hold} from 'src/domain/defence/types';
import type {FlowContent} from 'src/domain/flow/types';
import {computeTimeline} from 'src/domain/timeline/computeTimeline';
import type {Track} from 'src/domain/timeline/track';
import type {Timeline} from 'src/domain/timeline/types';

/** Everything that is needed to draw a flow at any time. */
export interface Simulation {
  readonly timeline: Timeline;
  /** The timeline's duration plus the time that the defence takes to settle. */
  readonly durationMs: number;
  /** Keyed by piece id, for every piece. */
  readonly tracks: Readonly<Record<string, Track>>;
  readonly marks: MarkHistory;
  readonly holds: readonly Hold[];
}

function simulateUntil(flow: FlowContent, maxTimeMs: number): Simulation {
  const timeline = computeTimeline(flow);
  const defence = simulateDefence(flow, timeline, maxTimeMs);
  return {
    timeline,
    durationMs: Math.max(timeline.durationMs, defence.durationMs),
    tracks: {...timeline.tracks, ...defence.tracks},
    marks: defence.marks,
    holds: defence.holds,
  };
}

export function simulateFlow(flow: FlowContent): Simulation {
  return simulateUntil(flow, Infinity);
}

/** Times the actions but leaves the defenders at their starts, which is all that a thumbnail needs. */
export function simulateStart(flow: FlowContent): Simulation {
  return simulateUntil(flow, 0);
}
