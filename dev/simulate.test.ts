import {spawnSync} from 'node:child_process';
import {getFixturePath} from 'test/files';

function runSimulate(...fixtureNames) {
  const {status, stdout} = spawnSync(
    'npm',
    ['run', '--silent', 'simulate', '--', ...fixtureNames.map(getFixturePath)],
    {encoding: 'utf8'},
  );
  return {
    status,
    reports: stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  };
}

describe('a valid flow file', () => {
  const {
    status,
    reports: [report],
  } = runSimulate('paralela.ffl');

  test('exits with status 0', () => {
    expect(status).toBe(0);
  });

  test('times its first pass, 8.5 m at 32 m/s', () => {
    expect(report.actions[0]).toEqual({computedStartMs: 0, computedEndMs: 266});
  });

  test('has a frame every 50 ms', () => {
    expect(report.frames.slice(0, 3).map(({tMs}) => tMs)).toEqual([0, 50, 100]);
  });

  test('gives positions in metres', () => {
    expect(report.frames[0].pieces[0]).toEqual({
      x: 10,
      y: 19,
      team: 'red',
      markedPieceIndex: null,
    });
  });
});

test('a rejected file prints an error and sets status 1 without stopping later files', () => {
  expect(runSimulate('practice-plan.ffn', 'paralela.ffl')).toMatchObject({
    status: 1,
    reports: [
      {error: expect.stringContaining('paralela.note')},
      {title: 'Paralela, right wing'},
    ],
  });
});
