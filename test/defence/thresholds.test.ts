import {updateDefenceSettings} from 'src/domain/editor/editDefence';
import {getDistance} from 'src/domain/geometry/point';
import {listFrames} from './frames';
import {measureDefence} from './measureDefence';
import {buildNamedPlays} from './plays';
import {GENERATOR_NAMES, buildRandomPlays} from './randomPlays';

const SEED = 2;
const PLAYS_PER_GENERATOR = 20;

describe('over the named plays and seeded random plays', () => {
  const flows = [
    ...Object.values(buildNamedPlays()),
    ...GENERATOR_NAMES.flatMap(name =>
      buildRandomPlays(name, SEED, PLAYS_PER_GENERATOR),
    ),
  ];
  const metrics = measureDefence(flows);

  test('two defenders never share a mark', () => {
    expect(metrics.sharedMarkPercent).toBe(0);
  });

  test('the holder is always marked after 0.5 s', () => {
    expect(metrics.unmarkedHolderPercent).toBe(0);
  });

  test('two defenders overlap on at most 0.1% of ticks', () => {
    expect(metrics.defenderOverlapPercent).toBeLessThanOrEqual(0.1);
  });

  test('a defender overlaps an attacker on at most 0.3% of ticks', () => {
    expect(metrics.attackerOverlapPercent).toBeLessThanOrEqual(0.3);
  });

  test('a defender is on the wrong side of its mark on at most 0.5% of its ticks', () => {
    expect(metrics.wrongSidePercent).toBeLessThanOrEqual(0.5);
  });

  test('a mark is regained within 1 s at most 0.1 times per defender-minute', () => {
    expect(metrics.regainsPerDefenderMinute).toBeLessThanOrEqual(0.1);
  });

  test('a defender reverses at most 1.5 times per minute', () => {
    expect(metrics.reversalsPerDefenderMinute).toBeLessThanOrEqual(1.5);
  });

  test('a settled holder is under goal-side pressure on at least 85% of ticks', () => {
    expect(metrics.pressurePercent).toBeGreaterThanOrEqual(85);
  });

  test('a second defender covers a settled holder on at least 60% of ticks', () => {
    expect(metrics.coverPercent).toBeGreaterThanOrEqual(60);
  });

  test('the far side is empty on at least 90% of ticks with the ball settled on a wing', () => {
    expect(metrics.compactPercent).toBeGreaterThanOrEqual(90);
  });

  test('the goalkeeper is always on the goal–ball line', () => {
    expect(metrics.goalkeeperOffLinePercent).toBe(0);
  });

  test('outfield defenders are at least 5 m from the ball before a restart', () => {
    const distances = flows
      .filter(({setPlay}) => setPlay !== 'none')
      .flatMap(listFrames)
      .filter(({isBeforeRestart}) => isBeforeRestart)
      .flatMap(({defenders, ballPosition}) =>
        defenders.map(({position}) => getDistance(position, ballPosition)),
      );
    expect(distances.length).toBeGreaterThan(0);
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(5);
  });
});

describe('over seeded random plays with a slider changed', () => {
  const flows = buildRandomPlays('longRuns', SEED, 10);
  const measureWith = changes =>
    measureDefence(flows.map(flow => updateDefenceSettings(flow, changes)));

  test('the share of covered ticks rises with cover', () => {
    const [low, medium, high] = [0, 50, 100].map(
      cover => measureWith({cover}).coverPercent,
    );
    expect(medium).toBeGreaterThan(low);
    expect(high).toBeGreaterThan(medium);
  });

  test.each([
    [0.5, 3],
    [1, 6],
    [1.5, 9],
  ])(
    'at speed %d the highest outfield speed is %d m/s',
    (speed, expectedMps) => {
      expect(measureWith({speed}).maxSpeedMps).toBeCloseTo(expectedMps, 6);
    },
  );
});
