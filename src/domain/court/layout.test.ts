import {
  ATTACKED_GOAL_CENTER,
  OWN_GOAL_CENTER,
  VIEW_RANGES,
  VIEW_RANGE_BOUNDS,
} from './court';
import {
  computeCourtLayout,
  isPositionVisible,
  toCourtPosition,
  toViewPoint,
} from './layout';

const OPTIONS = {width: 366, height: 540, viewRange: 'half'} as const;

test.each([false, true])(
  'toCourtPosition inverts toViewPoint when isRotated is %s',
  isRotated => {
    const layout = computeCourtLayout({...OPTIONS, isRotated});
    expect(toCourtPosition(layout, toViewPoint(layout, {x: 3, y: 17}))).toEqual(
      {x: expect.closeTo(3), y: expect.closeTo(17)},
    );
  },
);

test('a rotated court attacks rightwards', () => {
  const layout = computeCourtLayout({...OPTIONS, isRotated: true});
  expect(toViewPoint(layout, ATTACKED_GOAL_CENTER).x).toBeGreaterThan(
    toViewPoint(layout, OWN_GOAL_CENTER).x,
  );
});

test.each(VIEW_RANGES)('the %s view shows its whole range', viewRange => {
  const layout = computeCourtLayout({width: 296, height: 270, viewRange});
  const {minY, maxY} = VIEW_RANGE_BOUNDS[viewRange];
  expect(
    [
      {x: 0, y: minY + 0.01},
      {x: 20, y: maxY - 0.01},
    ].map(corner => isPositionVisible(layout, corner)),
  ).toEqual([true, true]);
});

test('a piece is at least 24 pt across', () => {
  expect(
    computeCourtLayout({width: 296, height: 270, viewRange: 'full'})
      .pieceRadius,
  ).toBe(12);
});

test('a zoomed view cannot be panned off the court', () => {
  const layout = computeCourtLayout({
    ...OPTIONS,
    zoom: {factor: 3, center: {x: -50, y: -50}},
  });
  expect(isPositionVisible(layout, {x: 3, y: 3})).toBe(true);
});

test('a view that has room for the whole court centres it', () => {
  const layout = computeCourtLayout({
    width: 820,
    height: 310,
    viewRange: 'half',
    isRotated: true,
  });
  expect(toViewPoint(layout, {x: 10, y: 20}).x).toBeCloseTo(410);
});
