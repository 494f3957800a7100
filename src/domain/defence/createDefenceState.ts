import {toPosition} from 'src/domain/court/court';
import type {FlowContent} from 'src/domain/flow/types';
import type {Point} from 'src/domain/geometry/point';
import type {Timeline} from 'src/domain/timeline/types';
import {classifyDefenders} from './classifyDefenders';
import {TICK_MS} from './constants';
import {createDefenceContext} from './createDefenceContext';
import {estimatePositions} from './estimatePositions';
import {createScriptedObstacle} from './obstacles';
import {positionGoalkeeper} from './positionGoalkeeper';
import type {DefenceState, Defender} from './types';
import {ZERO_VECTOR} from './vectors';

export function createDefender(id: string, position: Point): Defender {
  return {
    id,
    position,
    velocity: ZERO_VECTOR,
    canYield: true,
    isAtRest: true,
    target: position,
    reversalCount: 0,
    markIndex: null,
    markLockedUntilMs: -Infinity,
    markEndTimesMs: new Map(),
  };
}

/** Creates the state at time zero, with the outfield defenders still at their stored positions. */
export function createDefenceState(
  flow: FlowContent,
  timeline: Timeline,
): DefenceState {
  const groups = classifyDefenders(flow);
  const context = createDefenceContext(flow, timeline, groups);
  // The estimate precedes time zero, so that an action at time zero does not change the start.
  const attack = estimatePositions(context, -TICK_MS);
  return {
    context,
    defenders: groups.automaticOutfielders.map(piece =>
      createDefender(piece.id, toPosition(piece)),
    ),
    attackerObstacles: context.attackers.map(({track}) =>
      createScriptedObstacle(track, 0),
    ),
    scriptedDefenderObstacles: context.scriptedDefenders.map(({track}) =>
      createScriptedObstacle(track, 0),
    ),
    holds: [],
    attack,
    goalkeeperPosition: positionGoalkeeper(
      attack.ballPosition,
      attack.attackers.map(({position}) => position),
      context.settings.gkDepth,
    ),
  };
}
