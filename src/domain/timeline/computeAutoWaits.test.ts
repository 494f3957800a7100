import {movePiece} from 'src/domain/editor/movePiece';
import {moveAlong, passThrough, passTo} from 'src/domain/editor/script';
import {buildBall, buildDrill, buildPlayer} from 'test/builders';
import {computeTimeline} from './computeTimeline';

// red-2's run of 10 m lasts 2000 ms and ends 16 m, or 500 ms, from red-1.
const PIECES = [
  buildPlayer('red-1', 2, 20),
  buildPlayer('red-2', 18, 10),
  buildPlayer('red-3', 2, 28),
  buildBall('ball', 2, 20),
];
const RUN = moveAlong('red-2', [[18, 20]]);

test.each([
  ['pass', passTo('red-2')],
  ['through pass', passThrough([18, 20])],
])('a %s waits so that it arrives as the run ends', (_, step) => {
  expect(buildDrill(PIECES, [RUN, step]).actions[1].waitMs).toBe(1500);
});

test('a through pass into space arrives together with its receiver', () => {
  const [pass] = computeTimeline(
    buildDrill(PIECES, [passThrough([18, 20])]),
  ).actions;
  expect(pass).toMatchObject({
    motionStartMs: 0,
    computedStartMs: 1500,
    computedEndMs: 2000,
  });
});

test('a fitted wait is at most 3000 ms', () => {
  expect(
    buildDrill(PIECES, [moveAlong('red-2', [[18, 38]]), passTo('red-2')])
      .actions[1].waitMs,
  ).toBe(3000);
});

test('a manual wait is kept', () => {
  expect(
    buildDrill(PIECES, [
      RUN,
      passTo('red-2', {waitMode: 'manual', waitMs: 200}),
    ]).actions[1].waitMs,
  ).toBe(200);
});

test('a fitted wait does not absorb the 900 ms of a hold', () => {
  const getStartMs = receive =>
    computeTimeline(
      buildDrill(PIECES, [RUN, passTo('red-3', {receive}), passTo('red-2')]),
    ).actions[2].computedStartMs;
  expect(getStartMs('hold') - getStartMs('immediate')).toBe(900);
});

test('moving a starting position refits the wait', () => {
  expect(
    movePiece(buildDrill(PIECES, [RUN, passTo('red-2')]), 'red-2', {
      x: 18,
      y: 15,
    }).actions[1].waitMs,
  ).toBe(500);
});
