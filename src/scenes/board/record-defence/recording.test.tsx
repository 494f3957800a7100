import {screen} from '@testing-library/react-native';
import {recordDefenderTrack} from 'src/domain/editor/editDefence';
import {moveAlong} from 'src/domain/editor/script';
import {buildFlow} from 'test/builders';
import {fireCourtDrag, renderBoard} from 'test/jest/boardDriver';
import {advanceTime, pressControl} from 'test/jest/renderScene';

const FLOW = recordDefenderTrack(
  buildFlow({defenceMode: 'manual'}, [moveAlong('red-1', [[3, 10]])]),
  'blue-0',
  [
    {tMs: 0, x: 14, y: 10},
    {tMs: 500, x: 15, y: 8},
  ],
);
const COUNTDOWN_STEP_MS = 700;

async function startTake() {
  const board = await renderBoard(FLOW);
  await pressControl('Defence', 'tab');
  await pressControl('Record Blue 2 again');
  for (let stepIndex = 0; stepIndex < 3; stepIndex++) {
    await advanceTime(COUNTDOWN_STEP_MS);
  }
  return board;
}

test('a take with no drag keeps the earlier recording', async () => {
  const {getFlow} = await startTake();
  await advanceTime(3000);
  expect(screen.getByText('Nothing was recorded')).toBeOnTheScreen();
  expect(getFlow().defenderTracks).toEqual(FLOW.defenderTracks);
});

test('a take that a sheet interrupts keeps the earlier recording', async () => {
  const {getFlow} = await startTake();
  await fireCourtDrag([
    [14, 10],
    [12, 12],
  ]);
  await pressControl('More');
  expect(getFlow().defenderTracks).toEqual(FLOW.defenderTracks);
});
