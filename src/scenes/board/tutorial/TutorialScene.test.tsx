import {screen} from '@testing-library/react-native';
import {applyScript, passTo} from 'src/domain/editor/script';
import {createTutorialFlow} from 'src/domain/tutorial/tutorial';
import {TutorialScene} from 'src/scenes/board/tutorial';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {fireCourtDrag, fireCourtTap} from 'test/jest/boardDriver';
import {pressControl, renderScene} from 'test/jest/renderScene';

async function renderTutorial({tutorialDone = false, flows = []} = {}) {
  const {services} = await renderScene('Tutorial', TutorialScene, {
    services: createFakeServices({tutorialDone}),
    library: {flows},
  });
  return {services, countFlows: () => services.repositories.flows.countOwn([])};
}

test('a wrong gesture keeps the step and says what to do', async () => {
  await renderTutorial();
  await fireCourtTap([10, -0.5]);
  expect(screen.getByText('First, tap a red player to pass')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 1 of 4')).toBeOnTheScreen();
});

test('skipping sets tutorialDone', async () => {
  const {services} = await renderTutorial();
  await pressControl('Skip');
  expect(await services.preferenceStorage.load()).toMatchObject({
    tutorialDone: true,
  });
});

test('skipping before any action saves no flow', async () => {
  const {countFlows} = await renderTutorial();
  await pressControl('Skip');
  expect(await countFlows()).toBe(0);
});

test('skipping after an action keeps the flow', async () => {
  const {countFlows} = await renderTutorial();
  await fireCourtTap([17.5, 15]);
  await pressControl('Skip');
  expect(await countFlows()).toBe(1);
});

test('a restart continues the same flow at its next step', async () => {
  const {countFlows} = await renderTutorial({
    flows: [
      applyScript(createTutorialFlow('My first play'), [passTo('red-2')]),
    ],
  });
  await fireCourtDrag([
    [10, 19],
    [5, 7],
  ]);
  expect(screen.getByLabelText('Step 3 of 4')).toBeOnTheScreen();
  expect(await countFlows()).toBe(1);
});

test('a replay saves nothing', async () => {
  const {countFlows} = await renderTutorial({tutorialDone: true});
  await fireCourtTap([17.5, 15]);
  await pressControl('Skip');
  expect(await countFlows()).toBe(0);
});
