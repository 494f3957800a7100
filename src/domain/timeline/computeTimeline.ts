import type {FlowContent} from 'src/domain/flow/types';
import {scheduleAction, validateAction} from './scheduleAction';
import {createTimelineState, type TimelineState} from './state';
import {appendKeyframe, appendRoute, sampleTrack, type Track} from './track';
import type {InvalidAction, TimedAction, Timeline} from './types';

/** Copies the holder's movement between `startMs` and `endMs` to the ball's track. */
function appendHeldKeyframes(
  ballTrack: Track,
  holderTrack: Track,
  startMs: number,
  endMs: number,
): void {
  const innerTimesMs = holderTrack.timesMs.filter(
    tMs => tMs > startMs && tMs < endMs,
  );
  for (const tMs of [startMs, ...innerTimesMs, endMs]) {
    appendKeyframe(ballTrack, tMs, sampleTrack(holderTrack, tMs));
  }
}

function fillBallTracks(
  {ballPhases, tracks}: TimelineState,
  durationMs: number,
): void {
  for (const [ballId, phases] of Object.entries(ballPhases)) {
    phases.forEach((phase, index) => {
      if (phase.type === 'flight') {
        appendRoute(tracks[ballId], phase.route, phase.startMs, phase.endMs);
      } else {
        appendHeldKeyframes(
          tracks[ballId],
          tracks[phase.holderId],
          phase.startMs,
          phases[index + 1]?.startMs ?? durationMs,
        );
      }
    });
  }
}

/** Times the actions from their stored waitMs, stopping before the first one that is impossible. */
export function computeTimeline(flow: FlowContent): Timeline {
  const state = createTimelineState(flow);
  const actions: TimedAction[] = [];
  let invalidAction: InvalidAction | null = null;
  for (const action of flow.actions) {
    const reason = validateAction(state, action);
    if (reason) {
      invalidAction = {actionIndex: actions.length, reason};
      break;
    }
    actions.push(scheduleAction(state, action));
  }
  const durationMs = Math.max(
    0,
    ...actions.map(action => action.computedEndMs),
  );
  fillBallTracks(state, durationMs);
  return {
    actions,
    invalidAction,
    durationMs,
    tracks: state.tracks,
    ballPhases: state.ballPhases,
    teamChanges: state.teamChanges,
  };
}

/** Returns the timeline of the actions before `actionIndex`. */
export function computeTimelineBefore(
  flow: FlowContent,
  actionIndex: number,
): Timeline {
  return computeTimeline({
    ...flow,
    actions: flow.actions.slice(0, actionIndex),
  });
}
