import {computeCourtLayout} from 'src/domain/court/layout';
import {passTo, winBall} from 'src/domain/editor/script';
import {getDistance} from 'src/domain/geometry/point';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';
import {buildBall, buildDrill, buildFlow, buildPlayer} from 'test/builders';
import {buildSprites, getSpritePose} from './sprites';

const LAYOUT = computeCourtLayout({width: 366, height: 540, viewRange: 'half'});
const PIECES = [
  buildPlayer('red-1', 4, 10),
  buildPlayer('red-2', 16, 10),
  buildPlayer('blue-3', 5, 10),
  buildBall('ball', 4, 10),
];

function listPoses(flow, isIncluded, tMs) {
  return buildSprites(flow, simulateFlow(flow))
    .filter(isIncluded)
    .map(sprite => ({
      ...getSpritePose(sprite.motion, LAYOUT, tMs),
      team: sprite.appearance.team,
    }));
}

const isBallSprite = sprite => sprite.appearance.type === 'ball';

test('a lofted ball is largest in the middle of its flight', () => {
  const flow = buildDrill(PIECES, [passTo('red-2', {passStyle: 'lofted'})]);
  expect(
    [0, 500, 1000].map(tMs => listPoses(flow, isBallSprite, tMs)[0].scale),
  ).toEqual([1, 1.8, 1]);
});

test('a player shows one colour at a time through a turnover', () => {
  const flow = buildDrill(PIECES, [winBall('blue-3')]);
  const listTeams = tMs =>
    listPoses(flow, sprite => sprite.pieceId === 'blue-3', tMs)
      .filter(({opacity}) => opacity > 0)
      .map(({team}) => team);
  expect([listTeams(299), listTeams(300)]).toEqual([['blue'], ['red']]);
});

test("a holder's balls are drawn apart", () => {
  const [first, second] = listPoses(
    buildDrill([...PIECES, buildBall('ball-2', 4, 10)]),
    isBallSprite,
    0,
  );
  expect(getDistance(first, second)).toBeGreaterThan(LAYOUT.pieceRadius / 2);
});

test('defenceMode "none" draws no defenders', () => {
  expect(
    listPoses(
      buildFlow({defenceMode: 'none'}),
      sprite => sprite.appearance.team === 'blue',
      0,
    ),
  ).toEqual([]);
});
