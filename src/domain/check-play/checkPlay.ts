import {BASE_SPEED_MPS} from 'src/domain/defence/constants';
import {
  hasDefenderTrack,
  updateDefenceSettings,
} from 'src/domain/editor/editDefence';
import {isPassType} from 'src/domain/flow/factories';
import {getVisiblePieces, isDefendingPlayer} from 'src/domain/flow/pieces';
import {
  APPROACHES,
  type Approach,
  type FlowContent,
} from 'src/domain/flow/types';
import {getPathLength, getPointAtLength} from 'src/domain/geometry/path';
import {getDistance, type Point} from 'src/domain/geometry/point';
import {
  simulateFlow,
  type Simulation,
} from 'src/domain/simulation/simulateFlow';
import {PASS_SPEEDS_MPS} from 'src/domain/timeline/constants';
import {getTargetId} from 'src/domain/timeline/routes';
import {sampleTrack} from 'src/domain/timeline/track';
import type {TimedAction} from 'src/domain/timeline/types';

/** A realistic pass. At the drawn 32 m/s nearly every lane would be open. */
const MAX_BALL_SPEED_MPS = 15;
/** How far a defender can stretch a leg without taking a step. */
const DEFENDER_REACH_M = 0.8;
const RISKY_MARGIN_S = 0.15;
const LANE_STEP_M = 0.25;
/** A lofted ball is out of reach except this close to the kick and to the landing. */
const LOFT_RISE_M = 0.75;
const LOFT_DESCENT_M = 2;

export const PASS_VERDICTS = ['open', 'risky', 'blocked'] as const;
export type PassVerdict = (typeof PASS_VERDICTS)[number];

export interface PassCheck {
  readonly actionIndex: number;
  readonly verdict: PassVerdict;
  /** How long after the ball the quickest defender reaches the lane. Infinity if none can. */
  readonly marginS: number;
}

interface LanePoint {
  readonly position: Point;
  readonly ballTimeS: number;
}

interface Interceptor {
  readonly position: Point;
  /** The time from the kick to the defender's first step. Infinity for a defender that never moves. */
  readonly delayS: number;
  readonly speedMps: number;
}

function listLanePoints({action, route}: TimedAction): LanePoint[] {
  const lengthM = getPathLength(route);
  const speedMps = Math.min(
    MAX_BALL_SPEED_MPS,
    PASS_SPEEDS_MPS[action.passStyle],
  );
  return Array.from(
    {length: Math.floor(lengthM / LANE_STEP_M)},
    (_, index) => (index + 1) * LANE_STEP_M,
  )
    .filter(
      distanceM =>
        action.passStyle !== 'lofted' ||
        distanceM <= LOFT_RISE_M ||
        distanceM >= lengthM - LOFT_DESCENT_M,
    )
    .map(distanceM => ({
      position: getPointAtLength(route, distanceM),
      ballTimeS: distanceM / speedMps,
    }));
}

function listInterceptors(
  flow: FlowContent,
  simulation: Simulation,
  kickMs: number,
): Interceptor[] {
  const {reactionS, speed} = flow.defenceSettings;
  return getVisiblePieces(flow)
    .filter(piece => isDefendingPlayer(flow, piece))
    .map(({id, pinned}) => {
      const hold = simulation.holds.find(
        ({defenderId, startMs, endMs}) =>
          defenderId === id && startMs <= kickMs && kickMs < endMs,
      );
      const heldS = hold ? (hold.endMs - kickMs) / 1000 : 0;
      const isStationary =
        pinned ||
        (flow.defenceMode === 'manual' && !hasDefenderTrack(flow, id));
      return {
        position: sampleTrack(simulation.tracks[id], kickMs),
        delayS: isStationary ? Infinity : Math.max(reactionS, heldS),
        speedMps: speed * BASE_SPEED_MPS,
      };
    });
}

function getMarginS(
  {position, delayS, speedMps}: Interceptor,
  lanePoint: LanePoint,
  receiverPosition: Point,
): number {
  const distanceM = getDistance(position, lanePoint.position);
  // The receiver steps to any point that it is nearer to, so a marker behind it cannot intercept.
  if (distanceM >= getDistance(receiverPosition, lanePoint.position)) {
    return Infinity;
  }
  const defenderTimeS =
    distanceM <= DEFENDER_REACH_M
      ? 0
      : delayS + (distanceM - DEFENDER_REACH_M) / speedMps;
  return defenderTimeS - lanePoint.ballTimeS;
}

function getVerdict(marginS: number): PassVerdict {
  if (marginS <= 0) {
    return 'blocked';
  }
  return marginS < RISKY_MARGIN_S ? 'risky' : 'open';
}

/** Races the ball against each defender to each point of every pass's lane, from their positions at the kick. */
export function checkPlay(
  flow: FlowContent,
  simulation: Simulation,
): PassCheck[] {
  return simulation.timeline.actions.flatMap((pass, actionIndex) => {
    if (!isPassType(pass.action.type)) {
      return [];
    }
    const receiverPosition = sampleTrack(
      simulation.tracks[getTargetId(pass.action)],
      pass.computedStartMs,
    );
    const interceptors = listInterceptors(
      flow,
      simulation,
      pass.computedStartMs,
    );
    const marginS = Math.min(
      ...listLanePoints(pass).map(lanePoint =>
        Math.min(
          ...interceptors.map(interceptor =>
            getMarginS(interceptor, lanePoint, receiverPosition),
          ),
        ),
      ),
    );
    return [{actionIndex, verdict: getVerdict(marginS), marginS}];
  });
}

/** Returns `flow` with an automatic defence that uses `approach`. */
export function applyApproach<Content extends FlowContent>(
  flow: Content,
  approach: Approach,
): Content {
  return {...updateDefenceSettings(flow, {approach}), defenceMode: 'auto'};
}

export interface ApproachCheck {
  readonly approach: Approach;
  readonly passes: readonly PassCheck[];
}

export function checkAllApproaches(flow: FlowContent): ApproachCheck[] {
  return APPROACHES.map(approach => {
    const variant = applyApproach(flow, approach);
    return {approach, passes: checkPlay(variant, simulateFlow(variant))};
  });
}
