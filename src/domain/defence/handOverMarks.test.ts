import {createDefender} from './createDefenceState';
import {handOverMarks} from './handOverMarks';

/** Two defenders, each on the marking point of the other's mark, `gapM` apart. */
function createCrossedPair(gapM) {
  const points = [
    {x: 10 - gapM / 2, y: 10},
    {x: 10 + gapM / 2, y: 10},
  ];
  const attackers = points.map((markingPoint, index) => ({
    index,
    markingPoint,
    goalDistance: 15,
  }));
  const defenders = points.map((point, index) => ({
    ...createDefender(`blue-${index}`, point),
    markIndex: 1 - index,
  }));
  return {defenders, attack: {attackers, holder: null}};
}

function listMarkIndexes(defenders) {
  return defenders.map(({markIndex}) => markIndex);
}

test('swaps marks when the other defender is more than 3 m closer', () => {
  const {defenders, attack} = createCrossedPair(3.1);
  handOverMarks(defenders, attack, 0);
  expect(listMarkIndexes(defenders)).toEqual([0, 1]);
});

test('keeps marks when the other defender is exactly 3 m closer', () => {
  const {defenders, attack} = createCrossedPair(3);
  handOverMarks(defenders, attack, 0);
  expect(listMarkIndexes(defenders)).toEqual([1, 0]);
});

test("keeps marks when the pair's summed distance would not fall", () => {
  const {defenders, attack} = createCrossedPair(4);
  // The distances are 8 m and 0 m now, and would be 4 m and 4 m.
  defenders[0].position = {x: 4, y: 10};
  defenders[1].position = {x: 8, y: 10};
  handOverMarks(defenders, attack, 0);
  expect(listMarkIndexes(defenders)).toEqual([1, 0]);
});

test('counts the distance to the holder twice', () => {
  const {defenders, attack} = createCrossedPair(4);
  defenders[0].position = {x: 4, y: 10};
  defenders[1].position = {x: 8, y: 10};
  handOverMarks(defenders, {...attack, holder: attack.attackers[1]}, 0);
  expect(listMarkIndexes(defenders)).toEqual([0, 1]);
});

test('keeps marks when a swap would leave a defender on the wrong side', () => {
  const {defenders, attack} = createCrossedPair(8);
  defenders[1].position = {x: 14, y: 7};
  attack.attackers[0].goalDistance = 10;
  handOverMarks(defenders, attack, 0);
  expect(listMarkIndexes(defenders)).toEqual([1, 0]);
});

test.each([
  [1000, [0, 1]],
  [1050, [1, 0]],
])(
  'applies a cooldown of 1 s: at %d ms the marks are %j',
  (tMs, expectedIndexes) => {
    const {defenders, attack} = createCrossedPair(4);
    const [first, second] = defenders;
    handOverMarks(defenders, attack, 0);
    [first.position, second.position] = [second.position, first.position];
    handOverMarks(defenders, attack, tMs);
    expect(listMarkIndexes(defenders)).toEqual(expectedIndexes);
  },
);
