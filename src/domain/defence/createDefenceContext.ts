import {COURT_LENGTH_M, COURT_WIDTH_M} from 'src/domain/court/court';
import {getActingPlayers, isBall} from 'src/domain/flow/pieces';
import type {FlowContent, Piece} from 'src/domain/flow/types';
import {getLastPoint} from 'src/domain/geometry/path';
import type {Point} from 'src/domain/geometry/point';
import {createTrack} from 'src/domain/timeline/track';
import type {Timeline} from 'src/domain/timeline/types';
import type {DefenderGroups} from './classifyDefenders';
import type {Block, DefenceContext} from './types';

/** A flow without a ball is defended as if a loose ball lay here. */
const COURT_CENTER: Point = {x: COURT_WIDTH_M / 2, y: COURT_LENGTH_M / 2};

/** Of several balls, the defence follows the one that is played first, else one that is held. */
function selectBallId(
  flow: FlowContent,
  timeline: Timeline,
): string | undefined {
  const ballIds = flow.pieces.filter(isBall).map(({id}) => id);
  return (
    timeline.actions.find(({ballId}) => ballId !== null)?.ballId ??
    ballIds.find(id => timeline.ballPhases[id].length > 0) ??
    ballIds[0]
  );
}

function listBlocks(attackers: readonly Piece[], timeline: Timeline): Block[] {
  return timeline.actions
    .filter(({action}) => action.type === 'run' && action.isBlock)
    .map(({action, computedStartMs, computedEndMs, route}) => ({
      blockerIndex: attackers.findIndex(({id}) => id === action.actorId),
      startMs: computedStartMs,
      endMs: computedEndMs,
      endPosition: getLastPoint(route),
    }));
}

export function createDefenceContext(
  flow: FlowContent,
  timeline: Timeline,
  {automaticGoalkeeper, scriptedDefenders}: DefenderGroups,
): DefenceContext {
  const attackers = getActingPlayers(flow);
  const ballId = selectBallId(flow, timeline);
  const ballPhases = ballId ? timeline.ballPhases[ballId] : [];
  const ballActions = timeline.actions.filter(
    action => action.ballId === ballId,
  );
  const shot = ballActions.find(({action}) => action.type === 'shot');
  const ballInPlayMs =
    flow.setPlay === 'none' ? 0 : (ballActions[0]?.computedStartMs ?? Infinity);
  const reactionMs = Math.round(flow.defenceSettings.reactionS * 1000);
  return {
    settings: flow.defenceSettings,
    attackers: attackers.map(({id, type}) => ({
      id,
      isGoalkeeper: type === 'goalkeeper',
      track: timeline.tracks[id],
    })),
    blocks: listBlocks(attackers, timeline),
    scriptedDefenders,
    goalkeeperId: automaticGoalkeeper?.id ?? null,
    ballTrack: ballId ? timeline.tracks[ballId] : createTrack(COURT_CENTER),
    ballPhases,
    ballPhaseStartsMs: ballPhases.map(({startMs}) => startMs),
    reactionMs,
    releaseMs: ballInPlayMs + reactionMs,
    shotMs: shot?.computedStartMs ?? Infinity,
  };
}
