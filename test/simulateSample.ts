import type {ActionType, Flow} from 'src/domain/flow/types';
import type {Point} from 'src/domain/geometry/point';
import type {SampleId} from 'src/domain/samples/catalog';
import {createSampleFlow} from 'src/domain/samples/createSampleFlow';
import {
  simulateFlow,
  type Simulation,
} from 'src/domain/simulation/simulateFlow';
import {sampleTrack} from 'src/domain/timeline/track';
import type {TimedAction} from 'src/domain/timeline/types';

interface SimulatedSample {
  readonly flow: Flow;
  readonly simulation: Simulation;
  listActions(...types: ActionType[]): TimedAction[];
  getPosition(pieceId: string, tMs: number): Point;
}

export function simulateSample(id: SampleId): SimulatedSample {
  const flow = createSampleFlow(id, {
    title: 'Title',
    coachingPoint: 'Coaching point',
  });
  const simulation = simulateFlow(flow);
  return {
    flow,
    simulation,
    listActions: (...types) =>
      simulation.timeline.actions.filter(({action}) =>
        types.includes(action.type),
      ),
    getPosition: (pieceId, tMs) => sampleTrack(simulation.tracks[pieceId], tMs),
  };
}
