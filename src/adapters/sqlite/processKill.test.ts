import {spawnSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {createTemporaryDirectory, openSqliteApp} from 'test/jest/sqliteDriver';
import {buildOwnFlows} from 'test/libraryBuilders';
import {buildRandomFlow} from 'test/random';
import {DATABASE_NAME} from './connection';

const CHILD_SCRIPT_PATH = require.resolve('test/jest/saveFlowsUntilKilled');

const oldFlows = buildOwnFlows(2);
const newFlows = oldFlows.map(({id, updatedAt}, index) => ({
  ...buildRandomFlow(index, 30),
  id,
  updatedAt,
}));

async function countSaveStatements() {
  const {repositories, beforeStatement} = await openSqliteApp({
    flows: oldFlows,
  });
  await repositories.flows.save(newFlows[0]);
  return beforeStatement.mock.calls.length;
}

test.each([
  {completedSaves: 0.5, expectedFlows: oldFlows},
  {completedSaves: 0.99, expectedFlows: oldFlows},
  {completedSaves: 1.35, expectedFlows: [newFlows[0], oldFlows[1]]},
  {completedSaves: 1.75, expectedFlows: [newFlows[0], oldFlows[1]]},
])(
  'SIGKILL after $completedSaves of 2 saves leaves each flow at its old or new state',
  async ({completedSaves, expectedFlows}) => {
    const directory = createTemporaryDirectory();
    (await openSqliteApp({flows: oldFlows}, directory)).database.close();
    const killIndex = Math.floor(
      completedSaves * (await countSaveStatements()),
    );

    const {signal} = spawnSync(
      process.execPath,
      ['--import', 'tsx', CHILD_SCRIPT_PATH],
      {
        input: JSON.stringify({directory, flows: newFlows, killIndex}),
        stdio: ['pipe', 'inherit', 'inherit'],
      },
    );

    expect(signal).toBe('SIGKILL');
    // The journal exists only while a transaction is open.
    expect(readdirSync(directory)).toContain(`${DATABASE_NAME}-journal`);
    const {readLibrary} = await openSqliteApp({}, directory);
    expect((await readLibrary()).flows).toEqual(expectedFlows);
  },
);
