import {act} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {selectBoardFlow} from 'src/data/redux/board/boardSlice';
import {computeCourtLayout, toViewPoint} from 'src/domain/court/layout';
import type {Flow} from 'src/domain/flow/types';
import {getLastPoint} from 'src/domain/geometry/path';
import type {Point} from 'src/domain/geometry/point';
import type {Coordinates} from 'src/domain/presets/formations';
import {BoardScene} from 'src/scenes/board';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {MEASURED_SIZE, advanceTime, renderScene} from './renderScene';

function toStagePoint([x, y]: Coordinates): Point {
  return toViewPoint(
    computeCourtLayout({...MEASURED_SIZE, viewRange: 'half'}),
    {x, y},
  );
}

export async function renderBoard(flow: Flow, services = createFakeServices()) {
  const scene = await renderScene('Board', BoardScene, {
    params: {flowId: flow.id},
    services,
    library: {flows: [flow]},
  });
  return {...scene, getFlow: () => selectBoardFlow(scene.store.getState())};
}

/** Taps a position of the half view, in metres. */
export async function fireCourtTap(coordinates: Coordinates) {
  act(() =>
    fireGestureHandler(getByGestureTestId('court-tap'), [
      {...toStagePoint(coordinates)},
    ]),
  );
  await advanceTime();
}

/** Drags through positions of the half view, in metres. */
export async function fireCourtDrag(
  waypoints: Coordinates[],
  endState: State = State.END,
) {
  const [start, ...points] = waypoints.map(toStagePoint);
  const events = [
    {state: State.BEGAN, ...start},
    ...points.map(point => ({state: State.ACTIVE, ...point})),
    {state: endState, ...getLastPoint(points)},
  ];
  act(() => fireGestureHandler(getByGestureTestId('court-pan'), events));
  await advanceTime();
}
