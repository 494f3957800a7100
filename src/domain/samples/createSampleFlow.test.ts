import {VIEW_RANGE_BOUNDS} from 'src/domain/court/court';
import {isPlayer} from 'src/domain/flow/pieces';
import {FLOW_KINDS} from 'src/domain/flow/types';
import {getDistance} from 'src/domain/geometry/point';
import {simulateSample} from 'test/simulateSample';
import {SAMPLE_IDS, listSampleIds} from './catalog';

const PIECE_RADIUS_M = 0.85;
/** A challenge for the ball stops 1.5 m from the holder. */
const MIN_PLAYER_DISTANCE_M = 1.45;

function listTimesMs(startMs, endMs, stepMs) {
  return Array.from(
    {length: Math.floor((endMs - startMs) / stepMs) + 1},
    (_, index) => startMs + index * stepMs,
  );
}

function getMinPairDistance(positions) {
  return Math.min(
    ...positions.flatMap((first, index) =>
      positions.slice(index + 1).map(second => getDistance(first, second)),
    ),
  );
}

test.each(FLOW_KINDS)('there are eight %s samples', kind => {
  expect(listSampleIds(kind)).toHaveLength(8);
});

test('two flows from one sample have different ids', () => {
  expect(simulateSample('square').flow.id).not.toBe(
    simulateSample('square').flow.id,
  );
});

describe.each(SAMPLE_IDS)('%s', id => {
  const {flow, simulation, listActions, getPosition} = simulateSample(id);
  const players = flow.pieces.filter(isPlayer);
  const timesMs = listTimesMs(0, simulation.timeline.durationMs, 50);

  test('plays to its end', () => {
    expect(simulation.timeline.actions).toHaveLength(flow.actions.length);
  });

  test('shows its coaching point as a text annotation', () => {
    expect(flow.annotations).toMatchObject([
      {tool: 'text', text: 'Coaching point'},
    ]);
  });

  test('keeps every action inside its view range', () => {
    const {minY, maxY} = VIEW_RANGE_BOUNDS[flow.viewRange];
    const points = simulation.timeline.actions.flatMap(({route}) => route);
    expect(points.filter(({y}) => y < minY || y > maxY)).toEqual([]);
  });

  test('keeps the players apart, except while they swap positions', () => {
    const isDuringSwap = tMs =>
      listActions('winBall').some(
        win => win.computedStartMs < tMs && tMs < win.computedEndMs,
      );
    const crowdedTimesMs = timesMs.filter(
      tMs =>
        !isDuringSwap(tMs) &&
        getMinPairDistance(players.map(player => getPosition(player.id, tMs))) <
          MIN_PLAYER_DISTANCE_M,
    );
    expect(crowdedTimesMs).toEqual([]);
  });

  test('sends no ground ball through an outfield player', () => {
    const groundKicks = listActions('pass', 'throughPass', 'shot').filter(
      ({action}) => action.passStyle !== 'lofted',
    );
    const hitPlayers = groundKicks.flatMap(
      ({action, ballId, computedStartMs, computedEndMs}) =>
        players.filter(
          player =>
            player.type !== 'goalkeeper' &&
            ![action.actorId, action.targetId].includes(player.id) &&
            listTimesMs(computedStartMs, computedEndMs, 10).some(
              tMs =>
                getDistance(
                  getPosition(player.id, tMs),
                  getPosition(ballId, tMs),
                ) < PIECE_RADIUS_M,
            ),
        ),
    );
    expect(hitPlayers).toEqual([]);
  });
});
