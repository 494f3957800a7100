import {getPiece} from 'src/domain/flow/pieces';
import {MAX_KEYFRAME_COUNT} from 'src/domain/limits';
import {buildFlow} from 'test/builders';
import {assignMark, recordDefenderTrack} from './editDefence';
import {movePiece} from './movePiece';

test('an attacker is assigned to one defender at a time', () => {
  const flow = assignMark(
    assignMark(buildFlow(), 'blue-0', 'red-1'),
    'blue-1',
    'red-1',
  );
  expect(flow.defenceSettings.marks).toEqual([
    {defenderId: 'blue-1', attackerId: 'red-1'},
  ]);
});

test('recording a defender unpins it', () => {
  const flow = recordDefenderTrack(
    movePiece(buildFlow(), 'blue-0', {x: 5, y: 5}),
    'blue-0',
    [{tMs: 0, x: 5, y: 5}],
  );
  expect(getPiece(flow, 'blue-0').pinned).toBe(false);
});

test('a standstill keeps only its first and last samples', () => {
  const samples = [5, 5, 5, 5, 6].map((x, index) => ({
    tMs: index * 50,
    x,
    y: 5,
  }));
  expect(
    recordDefenderTrack(
      buildFlow(),
      'blue-0',
      samples,
    ).defenderTracks[0].keyframes.map(({tMs}) => tMs),
  ).toEqual([0, 150, 200]);
});

test('a very long recording is thinned to the keyframe limit', () => {
  const samples = Array.from({length: 9000}, (_, index) => ({
    tMs: index * 50,
    x: index % 20,
    y: 5,
  }));
  expect(
    recordDefenderTrack(buildFlow(), 'blue-0', samples).defenderTracks[0]
      .keyframes.length,
  ).toBeLessThanOrEqual(MAX_KEYFRAME_COUNT);
});
