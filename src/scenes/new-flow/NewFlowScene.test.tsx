import {fireEvent, screen} from '@testing-library/react-native';
import {toPosition} from 'src/domain/court/court';
import {getPiece} from 'src/domain/flow/pieces';
import {UNFILTERED_QUERY} from 'src/domain/library/query';
import {getPresetFormation} from 'src/domain/presets/formations';
import {NewFlowScene} from 'src/scenes/new-flow';
import {buildFlow} from 'test/builders';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {pressControl, renderScene} from 'test/jest/renderScene';

async function renderNewFlow(options) {
  const scene = await renderScene('NewFlow', NewFlowScene, options);
  const listFlows = async () =>
    (
      await scene.services.repositories.flows.list(UNFILTERED_QUERY, {
        offset: 0,
        limit: 20,
      })
    ).items;
  return {...scene, listFlows};
}

test('the chosen formation and defence mode make the flow', async () => {
  const {listFlows} = await renderNewFlow();
  await pressControl('Goal clearance', 'radio');
  await pressControl('Manual', 'radio');
  await pressControl('Open the board');
  expect(await listFlows()).toMatchObject([
    {title: 'Goal clearance', defenceMode: 'manual', viewRange: 'full'},
  ]);
});

test('a corner on the left puts the ball in the left corner', async () => {
  const {listFlows} = await renderNewFlow();
  await pressControl('Corner', 'radio');
  await pressControl('Left', 'radio');
  await pressControl('Open the board');
  expect(toPosition(getPiece((await listFlows())[0], 'ball'))).toEqual({
    x: 0.15,
    y: 0.15,
  });
});

test('Practice makes a blank drill in the given folder', async () => {
  const folder = {id: 'folder-1', name: 'Drills', kind: 'flow'};
  const {listFlows} = await renderNewFlow({
    params: {folderId: folder.id},
    library: {folders: [folder]},
  });
  await pressControl(/Practice/, 'radio');
  await pressControl('Open the board');
  expect(await listFlows()).toMatchObject([
    {kind: 'practice', pieces: [], folderId: folder.id},
  ]);
});

test('a double tap creates one flow', async () => {
  const {listFlows} = await renderNewFlow();
  fireEvent.press(screen.getByRole('button', {name: 'Open the board'}));
  await pressControl('Open the board');
  expect(await listFlows()).toHaveLength(1);
});

test('at the flow cap, nothing is created', async () => {
  const {listFlows} = await renderNewFlow({
    library: {flows: Array.from({length: 10}, () => buildFlow())},
  });
  await pressControl('Open the board');
  expect(await listFlows()).toHaveLength(10);
});

test('saved formations that fail to load appear on retry', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.repositories.formations, 'list')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await renderNewFlow({
    services,
    library: {
      formations: [
        {
          ...getPresetFormation('2-2'),
          id: 'custom',
          name: 'Our box',
          builtIn: false,
        },
      ],
    },
  });
  await pressControl('Try again');
  expect(screen.getByRole('radio', {name: 'Our box'})).toBeOnTheScreen();
});
