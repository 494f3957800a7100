import {screen} from '@testing-library/react-native';
import {moveAlong, passTo} from 'src/domain/editor/script';
import {
  buildBall,
  buildDrill,
  buildFlow,
  buildParalela,
  buildPlayer,
} from 'test/builders';
import {fireCourtDrag, fireCourtTap, renderBoard} from 'test/jest/boardDriver';
import {pressControl} from 'test/jest/renderScene';

test('a tap whose finger slips 12 pt is still a pass', async () => {
  const {getFlow} = await renderBoard(buildFlow());
  await fireCourtDrag([
    [17.5, 15],
    [17.5, 14.25],
  ]);
  expect(getFlow().actions).toMatchObject([{type: 'pass', targetId: 'red-2'}]);
});

test('the last action, once selected, is corrected like any other', async () => {
  const {getFlow} = await renderBoard(buildFlow({}, [passTo('red-2')]));
  await pressControl(/^Action 1/);
  await fireCourtTap([2.5, 15]);
  expect(getFlow().actions).toMatchObject([{targetId: 'red-1'}]);
});

test('after a run that ends on a teammate, a trace moves the teammate', async () => {
  const {getFlow} = await renderBoard(
    buildFlow({}, [moveAlong('red-3', [[2.8, 15]])]),
  );
  await fireCourtDrag([
    [2.8, 15],
    [6, 20],
  ]);
  expect(getFlow().actions[1].actorId).toBe('red-1');
});

test('deleting an action selects the one before it', async () => {
  await renderBoard(buildParalela());
  await pressControl(/^Action 2/);
  await pressControl('Delete action');
  expect(screen.getByRole('button', {name: /^Action 1/})).toBeSelected();
});

test('with "Win ball" chosen, a tap on the goal adds nothing', async () => {
  const {getFlow} = await renderBoard(
    buildDrill([buildPlayer('red-1', 5, 10), buildBall('ball', 5, 10)]),
  );
  await pressControl('Actions', 'tab');
  await pressControl('Win ball');
  await fireCourtTap([10, -0.5]);
  expect(getFlow().actions).toEqual([]);
});
