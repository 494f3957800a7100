import {getActingPlayers, getPiece} from 'src/domain/flow/pieces';
import type {FlowAction, Piece, TeamColor} from 'src/domain/flow/types';
import {findMinimum, getDistance} from 'src/domain/geometry/point';
import {WIN_BALL_DURATION_MS} from './constants';
import {createTimedAction} from './createTimedAction';
import {getTeamAt} from './possession';
import {getTargetId} from './routes';
import {giveBall, recordTouch, type TimelineState} from './state';
import {appendRoute, sampleTrack, truncateTrack} from './track';
import type {TimedAction} from './types';

type PlayerPair = readonly [Piece, Piece];

/** Returns the player's current colour, or null for free players and goalkeepers, who never swap. */
export function getSwappableTeam(
  state: TimelineState,
  player: Piece,
): TeamColor | null {
  return player.type === 'free' || player.type === 'goalkeeper'
    ? null
    : getTeamAt(state, player, Infinity);
}

function listTeammates(state: TimelineState, player: Piece): Piece[] {
  const team = getSwappableTeam(state, player);
  return getActingPlayers(state.flow).filter(
    other => other !== player && getSwappableTeam(state, other) === team,
  );
}

/** Pairs the winner with the loser, then each player of the smaller team with the nearest unpaired opponent. */
function pairPlayers(
  state: TimelineState,
  action: FlowAction,
  tMs: number,
): PlayerPair[] {
  const winner = getPiece(state.flow, action.actorId);
  const loser = getPiece(state.flow, getTargetId(action));
  if (
    getSwappableTeam(state, winner) === null ||
    getSwappableTeam(state, loser) === null
  ) {
    return [];
  }
  const pairs: PlayerPair[] = [[winner, loser]];
  if (action.swapScope === 'pair') {
    return pairs;
  }
  const [smallerTeam, largerTeam] = [
    listTeammates(state, winner),
    listTeammates(state, loser),
  ].sort((first, second) => first.length - second.length);
  for (const player of smallerTeam) {
    const position = sampleTrack(state.tracks[player.id], tMs);
    const unpairedOpponents = largerTeam.filter(
      other => !pairs.some(pair => pair.includes(other)),
    );
    const opponent = findMinimum(unpairedOpponents, other =>
      getDistance(position, sampleTrack(state.tracks[other.id], tMs)),
    );
    if (opponent) {
      pairs.push([player, opponent]);
    }
  }
  return pairs;
}

function swapTeams(
  state: TimelineState,
  [first, second]: PlayerPair,
  tMs: number,
): void {
  state.teamChanges.push(
    {tMs, pieceId: first.id, team: getSwappableTeam(state, second)},
    {tMs, pieceId: second.id, team: getSwappableTeam(state, first)},
  );
}

/** The turnover interrupts any movement of the pair that is still in progress. */
function swapPositions(
  state: TimelineState,
  pair: PlayerPair,
  startMs: number,
  endMs: number,
): void {
  const [firstTrack, secondTrack] = pair.map(player => state.tracks[player.id]);
  const firstPosition = sampleTrack(firstTrack, startMs);
  const secondPosition = sampleTrack(secondTrack, startMs);
  truncateTrack(firstTrack, startMs);
  truncateTrack(secondTrack, startMs);
  appendRoute(firstTrack, [firstPosition, secondPosition], startMs, endMs);
  appendRoute(secondTrack, [secondPosition, firstPosition], startMs, endMs);
}

export function scheduleWinBall(
  state: TimelineState,
  action: FlowAction,
  ballId: string,
  startMs: number,
): TimedAction {
  const loserId = getTargetId(action);
  const endMs = startMs + WIN_BALL_DURATION_MS;
  for (const pair of pairPlayers(state, action, startMs)) {
    if (action.winMode !== 'position') {
      swapTeams(state, pair, (startMs + endMs) / 2);
    }
    if (
      action.winMode === 'position' ||
      action.winMode === 'colourAndPosition'
    ) {
      swapPositions(state, pair, startMs, endMs);
    }
  }
  const route = [
    sampleTrack(state.tracks[loserId], startMs),
    sampleTrack(state.tracks[action.actorId], startMs),
  ];
  const ballRoute = [
    route[0],
    sampleTrack(state.tracks[action.actorId], endMs),
  ];
  state.ballPhases[ballId].push({
    type: 'flight',
    startMs,
    endMs,
    route: ballRoute,
    action,
  });
  recordTouch(state, loserId, startMs);
  giveBall(state, ballId, action.actorId, endMs);
  return createTimedAction({action, route, ballId}, startMs, endMs);
}
