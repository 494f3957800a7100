import {positionGoalkeeper} from './positionGoalkeeper';

const CENTRAL_BALL = {x: 10, y: 20};

test.each([
  [0, 0.5],
  [40, 2.1],
  [100, 4.5],
])(
  'at gkDepth %d it stands %d m out against a central ball',
  (gkDepth, expectedY) => {
    expect(positionGoalkeeper(CENTRAL_BALL, [], gkDepth)).toEqual({
      x: 10,
      y: expect.closeTo(expectedY),
    });
  },
);

test('guards the near post against a ball on the goal line', () => {
  expect(positionGoalkeeper({x: 20, y: 0}, [], 100)).toEqual({
    x: expect.closeTo(11.3),
    y: 0,
  });
});

test('stands halfway between the two depths against a ball at 45°', () => {
  const expectedOffset = (1.3 + 4.5) / 2 / Math.SQRT2;
  expect(positionGoalkeeper({x: 18, y: 8}, [], 100)).toEqual({
    x: expect.closeTo(10 + expectedOffset),
    y: expect.closeTo(expectedOffset),
  });
});

test('stays 3.6 m nearer the goal than the nearest attacker', () => {
  expect(positionGoalkeeper(CENTRAL_BALL, [{x: 13, y: 4}], 100).y).toBeCloseTo(
    5 - 3.6,
  );
});

test('never stands less than 0.5 m out', () => {
  expect(positionGoalkeeper(CENTRAL_BALL, [{x: 10, y: 1}], 100).y).toBeCloseTo(
    0.5,
  );
});
