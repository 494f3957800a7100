import type {Flow} from 'src/domain/flow/types';
import {createTacticsFlow} from 'src/domain/presets/createTacticsFlow';
import {getPresetFormation} from 'src/domain/presets/formations';

const TUTORIAL_ID_PREFIX = 'tutorial-';
const TUTORIAL_ACTION_TYPES = ['pass', 'run', 'shot'] as const;

export const TUTORIAL_STEPS = [...TUTORIAL_ACTION_TYPES, 'play'] as const;
export type TutorialStep = (typeof TUTORIAL_STEPS)[number];

export function createTutorialFlow(title: string): Flow {
  const flow = createTacticsFlow({
    title,
    formation: getPresetFormation('3-1'),
    defenceMode: 'auto',
  });
  return {...flow, id: TUTORIAL_ID_PREFIX + flow.id};
}

function hasTutorialActions(flow: Flow): boolean {
  return flow.actions.every(
    (action, index) => action.type === TUTORIAL_ACTION_TYPES[index],
  );
}

/** True for a flow that an interrupted tutorial left behind. */
export function isResumableTutorial(flow: Flow): boolean {
  return flow.id.startsWith(TUTORIAL_ID_PREFIX) && hasTutorialActions(flow);
}

export function getTutorialStep(flow: Flow): TutorialStep {
  return TUTORIAL_STEPS[flow.actions.length];
}

/** True if the edit from `previous` to `next` added the action that the step asks for. */
export function completesTutorialStep(previous: Flow, next: Flow): boolean {
  return (
    next.actions.length === previous.actions.length + 1 &&
    hasTutorialActions(next)
  );
}
