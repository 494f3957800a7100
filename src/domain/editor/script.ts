import type {Flow} from 'src/domain/flow/types';
import type {Point} from 'src/domain/geometry/point';
import type {Coordinates} from 'src/domain/presets/formations';
import {
  buildMovement,
  buildPass,
  buildShot,
  buildThroughPass,
  buildWinBall,
  type ActionResult,
} from './buildAction';
import {insertAction, type ActionOptions} from './editActions';
import {
  createEntryContext,
  getRestPosition,
  type EntryContext,
} from './entryContext';
import {isRejection} from './rejection';

/** One gesture of a scripted play. Coordinates are in metres. */
export interface ScriptStep {
  readonly build: (context: EntryContext) => ActionResult;
  readonly options?: StepOptions;
}

/** `ballId` selects the ball, as tapping its holder would. */
type StepOptions = ActionOptions & {readonly ballId?: string};

function toPoints(coordinates: readonly Coordinates[]): Point[] {
  return coordinates.map(([x, y]) => ({x, y}));
}

export function passTo(targetId: string, options?: StepOptions): ScriptStep {
  return {build: context => buildPass(context, targetId), options};
}

/** A run through `waypoints`, or a dribble if the player holds a ball. */
export function moveAlong(
  actorId: string,
  waypoints: readonly Coordinates[],
  options?: StepOptions,
): ScriptStep {
  return {
    build: context =>
      buildMovement(context, actorId, [
        getRestPosition(context, actorId),
        ...toPoints(waypoints),
      ]),
    options,
  };
}

export function passThrough(
  destination: Coordinates,
  options?: StepOptions,
): ScriptStep {
  return {
    build: context => buildThroughPass(context, toPoints([destination])),
    options,
  };
}

export function shootAt(
  [x, y]: Coordinates,
  options?: StepOptions,
): ScriptStep {
  return {build: context => buildShot(context, {x, y}), options};
}

export function winBall(actorId: string, options?: StepOptions): ScriptStep {
  return {build: context => buildWinBall(context, actorId), options};
}

/** Appends `steps` through the editor, exactly as gestures would. Throws if the editor rejects one. */
export function applyScript(flow: Flow, steps: readonly ScriptStep[]): Flow {
  return steps.reduce((current, {build, options}, stepIndex) => {
    const actionIndex = current.actions.length;
    const action = build(
      createEntryContext(current, actionIndex, options?.ballId),
    );
    const result = insertAction(
      current,
      actionIndex,
      isRejection(action) ? action : {...action, ...options},
    );
    if (isRejection(result)) {
      throw new Error(
        `steps[${stepIndex}] was rejected with reason "${result.reason}"`,
      );
    }
    return result;
  }, flow);
}
