import fc from 'fast-check';
import {toPosition, toStoredPoint} from 'src/domain/court/court';
import {
  DEFAULT_DEFENCE_SETTINGS,
  createAction,
  createFlow,
  createPiece,
} from 'src/domain/flow/factories';
import {APPROACHES, SET_PLAYS} from 'src/domain/flow/types';
import {getDistance} from 'src/domain/geometry/point';
import {DEFENCE_SETTING_RANGES} from 'src/domain/limits';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';
import {sampleTrack} from 'src/domain/timeline/track';
import {simulateWith} from './frames';
import {buildNamedPlays} from './plays';

/** A NaN fails the comparisons, so it counts as off the court. */
function listOffCourtIds({tracks}) {
  return Object.keys(tracks).filter(
    id =>
      !(
        tracks[id].xs.every(x => x >= 0 && x <= 20) &&
        tracks[id].ys.every(y => y >= 0 && y <= 40)
      ),
  );
}

const sliderExtremes = Object.entries(DEFENCE_SETTING_RANGES).flatMap(
  ([name, {min, max}]) => [
    [name, min],
    [name, max],
  ],
);

test.each(sliderExtremes)(
  'with %s at %d the named plays stay on the court',
  (name, value) => {
    const simulations = Object.values(buildNamedPlays()).map(flow =>
      simulateWith(flow, {[name]: value}),
    );
    expect(simulations.flatMap(listOffCourtIds)).toEqual([]);
  },
);

// Few distinct coordinates make coincident pieces, and pieces in a goal or a corner, common.
const positionArbitrary = fc.record({
  x: fc.constantFrom(0, 10, 11, 20),
  y: fc.constantFrom(0, 1, 12, 40),
});

function createPiecesArbitrary(type, team, maxLength) {
  return fc
    .array(
      fc.tuple(positionArbitrary, fc.constantFrom(false, false, false, true)),
      {maxLength, size: 'max'},
    )
    .map(entries =>
      entries.map(([position, pinned]) =>
        createPiece(type, position, {team, pinned}),
      ),
    );
}

const actionArbitrary = fc.record({
  type: fc.constantFrom('run', 'run', 'pass', 'throughPass', 'shot'),
  playerIndex: fc.nat(),
  destination: positionArbitrary,
  isBlock: fc.boolean(),
});

/** Kicks are made by the last receiver, starting with the first player. */
function createActions(players, specifications) {
  let holder = players[0];
  return specifications.map(({type, playerIndex, destination, isBlock}) => {
    const player = players[playerIndex % players.length];
    const path = [toStoredPoint(destination)];
    if (type === 'run') {
      return createAction(type, player.id, {path, isBlock});
    }
    const kick = createAction(type, holder.id, {
      path,
      targetId: type === 'shot' ? null : player.id,
    });
    holder = player;
    return kick;
  });
}

const flowArbitrary = fc
  .record({
    attackers: createPiecesArbitrary('attacker', 'red', 3),
    defenders: createPiecesArbitrary('defender', 'blue', 15),
    goalkeepers: createPiecesArbitrary('goalkeeper', 'blue', 2),
    looseBalls: createPiecesArbitrary('ball', null, 1),
    hasHolder: fc.boolean(),
    actions: fc.array(actionArbitrary, {maxLength: 3}),
    setPlay: fc.constantFrom(...SET_PLAYS),
    settings: fc.record({
      approach: fc.constantFrom(...APPROACHES),
      cover: fc.constantFrom(0, 100),
      gkDepth: fc.constantFrom(0, 100),
      speed: fc.constantFrom(0.5, 1.5),
      reactionS: fc.constantFrom(0, 1),
    }),
  })
  .map(
    ({
      attackers,
      defenders,
      goalkeepers,
      looseBalls,
      hasHolder,
      actions,
      setPlay,
      settings,
    }) => {
      const heldBalls = attackers
        .slice(0, hasHolder ? 1 : 0)
        .map(holder => createPiece('ball', toPosition(holder)));
      return createFlow({
        title: 'Imported play',
        kind: 'tactics',
        setPlay,
        pieces: [
          ...attackers,
          ...defenders,
          ...goalkeepers,
          ...looseBalls,
          ...heldBalls,
        ],
        actions: attackers.length > 0 ? createActions(attackers, actions) : [],
        defenceSettings: {...DEFAULT_DEFENCE_SETTINGS, ...settings},
      });
    },
  );

test('any legal set of pieces stays on the court at any combination of slider extremes', () => {
  fc.assert(
    fc.property(flowArbitrary, flow => {
      expect(listOffCourtIds(simulateFlow(flow))).toEqual([]);
    }),
    {seed: 1, numRuns: 300},
  );
});

test('fifteen coincident defenders start apart', () => {
  const defenders = Array.from({length: 15}, () =>
    createPiece('defender', {x: 10, y: 10}, {team: 'blue'}),
  );
  const {tracks} = simulateFlow(
    createFlow({title: 'Imported play', kind: 'tactics', pieces: defenders}),
  );
  const positions = defenders.map(({id}) => sampleTrack(tracks[id], 0));
  const distances = positions.flatMap((position, index) =>
    positions.slice(index + 1).map(other => getDistance(position, other)),
  );
  expect(Math.min(...distances)).toBeGreaterThan(1.2);
});
