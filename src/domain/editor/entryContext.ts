import {getActingPlayers} from 'src/domain/flow/pieces';
import type {Flow} from 'src/domain/flow/types';
import {findMinimum, getDistance, type Point} from 'src/domain/geometry/point';
import {computeTimelineBefore} from 'src/domain/timeline/computeTimeline';
import {listPossessions, type Possession} from 'src/domain/timeline/possession';
import {getTrackEnd, getTrackEndMs} from 'src/domain/timeline/track';
import type {Timeline} from 'src/domain/timeline/types';

/** The state of play that an action entered at a given index starts from. */
export interface EntryContext {
  readonly flow: Flow;
  /** The timeline of the earlier actions. */
  readonly timeline: Timeline;
  readonly possessions: readonly Possession[];
  /** The ball that the next pass, shot or winBall uses. */
  readonly selection: Possession | null;
}

/** Selects `preferredBallId` if it is held, else the ball played last, else the ball held longest. */
export function createEntryContext(
  flow: Flow,
  actionIndex: number,
  preferredBallId: string | null = null,
): EntryContext {
  const timeline = computeTimelineBefore(flow, actionIndex);
  const possessions = listPossessions(timeline);
  const lastBallId = timeline.actions
    .filter(({ballId}) => ballId !== null)
    .pop()?.ballId;
  const selection =
    possessions.find(({ballId}) => ballId === preferredBallId) ??
    possessions.find(({ballId}) => ballId === lastBallId) ??
    possessions[0] ??
    null;
  return {flow, timeline, possessions, selection};
}

/** Returns where the piece stands once its entered movements have ended. */
export function getRestPosition(context: EntryContext, pieceId: string): Point {
  return getTrackEnd(context.timeline.tracks[pieceId]);
}

const SHARED_POSITION_M = 0.8;

/** When a run has ended on a teammate, as in a rotation, the one who has stood there longer moves next. */
export function findPlayerToMove(
  context: EntryContext,
  touchedId: string,
): string {
  const position = getRestPosition(context, touchedId);
  const players = getActingPlayers(context.flow).filter(
    ({id}) =>
      getDistance(getRestPosition(context, id), position) <= SHARED_POSITION_M,
  );
  return (
    findMinimum([touchedId, ...players.map(({id}) => id)], id =>
      getTrackEndMs(context.timeline.tracks[id]),
    ) ?? touchedId
  );
}
