import {getPathLength} from 'src/domain/geometry/path';
import type {Point} from 'src/domain/geometry/point';
import type {Series} from 'src/domain/geometry/series';
import {
  appendKeyframe,
  createTrack,
  getTrackEnd,
  getTrackEndMs,
  type Track,
} from 'src/domain/timeline/track';
import type {BallPhase, HeldPhase, Timeline} from 'src/domain/timeline/types';

const NO_OFFSET: Point = {x: 0, y: 0};
const HELD_OFFSET_RADII = 1.15;
const FIRST_SLOT_RADIANS = -Math.PI / 4;
const SLOT_STEP_RADIANS = -Math.PI / 5;
const TOUCH_TRANSITION_MS = 100;
const LOFT_SAMPLE_COUNT = 12;
/** A lofted pass of this length or more reaches the full height. */
const FULL_LOFT_LENGTH_M = 10;

function findPhaseAt(
  phases: readonly BallPhase[],
  tMs: number,
): BallPhase | undefined {
  return phases.filter(phase => phase.startMs <= tMs).pop();
}

/** Fans out the balls of one holder around the piece, so that each stays visible. */
function assignSlots({
  ballPhases,
}: Timeline): Map<BallPhase | undefined, number> {
  const phaseLists = Object.values(ballPhases);
  const heldPhases = phaseLists
    .flat()
    .filter((phase): phase is HeldPhase => phase.type === 'held')
    .sort((first, second) => first.startMs - second.startMs);
  const slotIndexes = new Map<BallPhase | undefined, number>();
  for (const phase of heldPhases) {
    const usedSlotIndexes = phaseLists
      .map(phases =>
        phase.startMs === 0 ? phases[0] : findPhaseAt(phases, phase.startMs),
      )
      .filter(
        other => other?.type === 'held' && other.holderId === phase.holderId,
      )
      .map(other => slotIndexes.get(other));
    slotIndexes.set(
      phase,
      phaseLists.findIndex(
        (_, slotIndex) => !usedSlotIndexes.includes(slotIndex),
      ),
    );
  }
  return slotIndexes;
}

function getSlotOffset(slotIndex: number): Point {
  const angle = FIRST_SLOT_RADIANS + slotIndex * SLOT_STEP_RADIANS;
  return {
    x: HELD_OFFSET_RADII * Math.cos(angle),
    y: HELD_OFFSET_RADII * Math.sin(angle),
  };
}

/** Returns, by ball id, the drawn offset from the ball's position, in piece radii along the view's axes. */
export function buildBallOffsetTracks(
  timeline: Timeline,
): Record<string, Track> {
  const slotIndexes = assignSlots(timeline);
  const offsetTracks: Record<string, Track> = {};
  for (const [ballId, phases] of Object.entries(timeline.ballPhases)) {
    const track = createTrack(NO_OFFSET);
    for (const phase of phases) {
      if (phase.type === 'held') {
        appendKeyframe(
          track,
          Math.max(getTrackEndMs(track), phase.startMs - TOUCH_TRANSITION_MS),
          NO_OFFSET,
        );
        appendKeyframe(
          track,
          phase.startMs,
          getSlotOffset(slotIndexes.get(phase) ?? 0),
        );
      } else {
        appendKeyframe(track, phase.startMs, getTrackEnd(track));
        appendKeyframe(
          track,
          Math.min(
            phase.startMs + TOUCH_TRANSITION_MS,
            (phase.startMs + phase.endMs) / 2,
          ),
          NO_OFFSET,
        );
      }
    }
    offsetTracks[ballId] = track;
  }
  return offsetTracks;
}

/** Returns the ball's height over time, from 0 to 1, or null if it is never lofted. */
export function buildBallHeightSeries(
  phases: readonly BallPhase[],
): Series | null {
  const inputs: number[] = [];
  const outputs: number[] = [];
  for (const phase of phases) {
    if (phase.type !== 'flight' || phase.action.passStyle !== 'lofted') {
      continue;
    }
    const peakHeight = Math.min(
      1,
      getPathLength(phase.route) / FULL_LOFT_LENGTH_M,
    );
    for (let sampleIndex = 0; sampleIndex <= LOFT_SAMPLE_COUNT; sampleIndex++) {
      const progress = sampleIndex / LOFT_SAMPLE_COUNT;
      inputs.push(phase.startMs + (phase.endMs - phase.startMs) * progress);
      outputs.push(peakHeight * 4 * progress * (1 - progress));
    }
  }
  return inputs.length > 0 ? {inputs, outputs} : null;
}
