import {
  buildBall,
  buildDrill,
  buildFlow,
  buildParalela,
  buildPlayer,
} from 'test/builders';
import {assignMark, recordDefenderTrack} from './editDefence';
import {addPiece, assignMember, removePiece} from './editPieces';
import {findFreePosition} from './findFreePosition';

const CENTER = {x: 10, y: 12};
const KEN = {id: 'member-1', name: 'Ken', number: 7};

function addPieces(type, count) {
  return Array.from({length: count}).reduce(
    flow =>
      addPiece(flow, {type, team: null}, findFreePosition(flow, type, CENTER)),
    buildDrill([]),
  );
}

test.each([
  ['attacker', 20, 'goalkeeper', 'playerLimit'],
  ['ball', 10, 'ball', 'ballLimit'],
  ['cone', 60, 'ladder', 'equipmentLimit'],
])(
  'with %s × %i, a %s is rejected with "%s"',
  (type, count, addedType, reason) => {
    expect(
      addPiece(addPieces(type, count), {type: addedType, team: null}, CENTER),
    ).toEqual({reason});
  },
);

test('players added from the palette never share a position', () => {
  expect(
    new Set(addPieces('attacker', 20).pieces.map(({x, y}) => `${x},${y}`)).size,
  ).toBe(20);
});

test('a ball from the palette goes to the first player without one', () => {
  const flow = buildDrill([
    buildPlayer('red-1', 5, 10),
    buildPlayer('red-2', 5, 20),
    buildBall('ball', 5, 10),
  ]);
  expect(findFreePosition(flow, 'ball', CENTER)).toEqual({x: 5, y: 20});
});

test('removing a piece removes only the actions that use it', () => {
  expect(
    removePiece(buildParalela(), 'red-2').actions.map(({type}) => type),
  ).toEqual(['run', 'shot']);
});

test('removing a defender removes its mark and its track', () => {
  const flow = recordDefenderTrack(
    assignMark(buildFlow(), 'blue-0', 'red-1'),
    'blue-0',
    [{tMs: 0, ...CENTER}],
  );
  expect(removePiece(flow, 'blue-0')).toMatchObject({
    defenderTracks: [],
    defenceSettings: {marks: []},
  });
});

test('a member is assigned to one piece at a time', () => {
  const flow = assignMember(
    assignMember(buildFlow(), 'red-0', KEN),
    'red-1',
    KEN,
  );
  expect(
    flow.pieces.filter(({name}) => name === 'Ken').map(({id}) => id),
  ).toEqual(['red-1']);
});

test("an unnamed teammate gives up the member's number", () => {
  expect(
    assignMember(buildFlow(), 'red-0', KEN)
      .pieces.slice(0, 4)
      .map(({number}) => number),
  ).toEqual([7, 10, 4, 9]);
});
