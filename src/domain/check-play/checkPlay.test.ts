import {toStoredPoint} from 'src/domain/court/court';
import {applyScript, passTo} from 'src/domain/editor/script';
import {DEFAULT_DEFENCE_SETTINGS, createPiece} from 'src/domain/flow/factories';
import {createTacticsFlow} from 'src/domain/presets/createTacticsFlow';
import {getPresetFormation} from 'src/domain/presets/formations';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';
import {buildBall, buildFlow, buildPlayer} from 'test/builders';
import {checkAllApproaches, checkPlay} from './checkPlay';

/** A 12 m pass from (4, 10) to (16, 10), with one defender that a track keeps at `position` until the kick. */
function checkPass(
  position,
  {
    passStyle = 'driven',
    pinned = false,
    settings = {},
    holds = [],
    defenceMode = 'manual',
  } = {},
) {
  const defender = createPiece('defender', position, {
    id: 'defender',
    team: 'blue',
    pinned,
  });
  const flow = buildFlow(
    {
      defenceMode,
      pieces: [
        buildPlayer('red-1', 4, 10),
        buildPlayer('red-2', 16, 10),
        defender,
        buildBall('ball', 4, 10),
      ],
      defenderTracks: [
        {
          pieceId: 'defender',
          keyframes: [{tMs: 0, ...toStoredPoint(position)}],
        },
      ],
      defenceSettings: {...DEFAULT_DEFENCE_SETTINGS, ...settings},
    },
    [passTo('red-2', {passStyle})],
  );
  return checkPlay(flow, {...simulateFlow(flow), holds})[0];
}

// For a defender h metres from the lane, level with the point s metres along it, the smallest margin is
// reaction + h * sqrt(1 / v² - 1 / 15²) - 0.8 / v - s / 15, where v is the defender's speed.
test.each([
  [2, 'blocked', -0.028],
  [2.5, 'risky', 0.049],
  [3.5, 'open', 0.201],
])(
  'a defender %s m from the middle of the lane makes the pass %s',
  (offsetM, verdict, expectedMarginS) => {
    expect(checkPass({x: 10, y: 10 - offsetM})).toMatchObject({
      verdict,
      marginS: expect.closeTo(expectedMarginS, 2),
    });
  },
);

test('a slower reaction adds its difference to the margin', () => {
  expect(
    checkPass({x: 10, y: 8}, {settings: {reactionS: 0.5}}).marginS,
  ).toBeCloseTo(0.272, 2);
});

test('a defender held by a block starts when the hold ends', () => {
  const holds = [{defenderId: 'defender', startMs: 0, endMs: 800}];
  expect(checkPass({x: 10, y: 8}, {holds}).marginS).toBeCloseTo(0.572, 2);
});

test('a faster defender blocks a risky pass', () => {
  expect(
    checkPass({x: 10, y: 7.5}, {settings: {speed: 1.5}}).marginS,
  ).toBeCloseTo(-0.067, 2);
});

test('a soft pass is checked at its own 12 m/s', () => {
  expect(checkPass({x: 10, y: 7.5}, {passStyle: 'soft'}).marginS).toBeCloseTo(
    -0.072,
    2,
  );
});

test('a lofted pass clears a defender in the middle of the lane', () => {
  expect(checkPass({x: 10, y: 10}, {passStyle: 'lofted'}).verdict).toBe('open');
});

test('a lofted pass is blocked where it comes down', () => {
  expect(checkPass({x: 14.2, y: 10}, {passStyle: 'lofted'}).verdict).toBe(
    'blocked',
  );
});

test('a marker behind the receiver cannot intercept', () => {
  expect(checkPass({x: 18, y: 10}).verdict).toBe('open');
});

test.each([
  [0.7, 'blocked'],
  [0.9, 'open'],
])(
  'a pinned defender %s m from the lane leaves the pass %s',
  (offsetM, verdict) => {
    expect(checkPass({x: 10, y: 10 - offsetM}, {pinned: true}).verdict).toBe(
      verdict,
    );
  },
);

test('hidden defenders block nothing', () => {
  expect(checkPass({x: 10, y: 10}, {defenceMode: 'none'}).verdict).toBe('open');
});

test('a pass through the presser is blocked by a full press and open against a deep block', () => {
  const flow = applyScript(
    createTacticsFlow({
      title: 'Clearance',
      formation: getPresetFormation('goalClearance'),
      defenceMode: 'auto',
    }),
    [passTo('red-2')],
  );
  const verdicts = Object.fromEntries(
    checkAllApproaches(flow).map(({approach, passes}) => [
      approach,
      passes[0].verdict,
    ]),
  );
  expect(verdicts).toMatchObject({full: 'blocked', own: 'open'});
});
