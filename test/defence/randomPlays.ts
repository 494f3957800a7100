import {
  buildMovement,
  buildPass,
  buildShot,
  buildThroughPass,
  type ActionResult,
} from 'src/domain/editor/buildAction';
import {insertAction, type ActionOptions} from 'src/domain/editor/editActions';
import {updateDefenceSettings} from 'src/domain/editor/editDefence';
import {
  createEntryContext,
  getRestPosition,
  type EntryContext,
} from 'src/domain/editor/entryContext';
import {isRejection} from 'src/domain/editor/rejection';
import {getActingPlayers} from 'src/domain/flow/pieces';
import {
  APPROACHES,
  PASS_STYLES,
  RECEIVE_STYLES,
  SET_PIECE_SHAPES,
  type Flow,
} from 'src/domain/flow/types';
import type {Point} from 'src/domain/geometry/point';
import {PRESET_FORMATION_IDS} from 'src/domain/presets/formations';
import {COURT_SIDES} from 'src/domain/presets/setPlays';
import {addRandomActions, createRandom, type Random} from 'test/random';
import {buildFormationPlay, buildSetPlay} from './plays';

const ACTION_COUNT = 10;
const SHOT_PROBABILITY = 0.5;

type FlowEdit = (flow: Flow, random: Random) => Flow;

function isChosen(random: Random, probability: number): boolean {
  return random.getNumber(0, 1) < probability;
}

function pickPosition(random: Random): Point {
  return {x: random.getNumber(1, 19), y: random.getNumber(2, 23)};
}

/** Picks an outfield attacker, or a goalkeeper that starts in the attacking half. */
function pickPlayerId(flow: Flow, random: Random): string {
  return random.pickElement(
    getActingPlayers(flow).filter(
      ({type, y}) => type !== 'goalkeeper' || y < 0.5,
    ),
  ).id;
}

/** Returns `flow` unchanged if the editor rejects the action. */
function appendAction(
  flow: Flow,
  buildAction: (context: EntryContext) => ActionResult,
  options: ActionOptions = {},
): Flow {
  const index = flow.actions.length;
  const action = buildAction(createEntryContext(flow, index));
  const result = isRejection(action)
    ? action
    : insertAction(flow, index, {...action, ...options});
  return isRejection(result) ? flow : result;
}

function appendMovement(
  flow: Flow,
  playerId: string,
  destination: Point,
): Flow {
  return appendAction(flow, context =>
    buildMovement(context, playerId, [
      getRestPosition(context, playerId),
      destination,
    ]),
  );
}

function appendPass(
  flow: Flow,
  random: Random,
  options: ActionOptions = {},
): Flow {
  return appendAction(
    flow,
    context => buildPass(context, pickPlayerId(flow, random)),
    {
      receive: random.pickElement(RECEIVE_STYLES),
      ...options,
    },
  );
}

function appendManualPass(flow: Flow, random: Random): Flow {
  return appendPass(flow, random, {
    waitMode: 'manual',
    waitMs: random.pickElement([0, 0, 0, 500, 1500, 3000]),
    passStyle: isChosen(random, 0.7)
      ? 'driven'
      : random.pickElement(PASS_STYLES),
  });
}

function appendLongMovement(flow: Flow, random: Random): Flow {
  return appendMovement(flow, pickPlayerId(flow, random), pickPosition(random));
}

function appendLongDribble(flow: Flow, random: Random): Flow {
  const {selection} = createEntryContext(flow, flow.actions.length);
  return selection
    ? appendMovement(flow, selection.holderId, pickPosition(random))
    : flow;
}

function appendThroughPass(flow: Flow, random: Random): Flow {
  return appendAction(flow, context =>
    buildThroughPass(context, [pickPosition(random)]),
  );
}

/** Two attackers run to each other's positions. */
function appendCrossingRuns(flow: Flow, random: Random): Flow {
  const context = createEntryContext(flow, flow.actions.length);
  const firstId = pickPlayerId(flow, random);
  const secondId = pickPlayerId(flow, random);
  return appendMovement(
    appendMovement(flow, firstId, getRestPosition(context, secondId)),
    secondId,
    getRestPosition(context, firstId),
  );
}

function appendShortAction(flow: Flow, random: Random): Flow {
  return addRandomActions(flow, flow.actions.length + 1, random);
}

function pickFormation(random: Random): Flow {
  return buildFormationPlay(random.pickElement(PRESET_FORMATION_IDS));
}

function pickSetPlay(random: Random): Flow {
  return buildSetPlay({
    restart: random.pickElement(['kickin', 'corner'] as const),
    side: random.pickElement(COURT_SIDES),
    shape: random.pickElement(SET_PIECE_SHAPES),
    kickInY: random.getNumber(3, 15),
  });
}

interface Generator {
  readonly pickStart: (random: Random) => Flow;
  /** Each step applies one of these, with equal probability. */
  readonly edits: readonly FlowEdit[];
}

const GENERATORS = {
  shortRuns: {pickStart: pickFormation, edits: [appendShortAction]},
  circulation: {
    pickStart: pickFormation,
    edits: [appendPass, appendManualPass],
  },
  longRuns: {
    pickStart: pickFormation,
    edits: [
      appendPass,
      appendPass,
      appendLongMovement,
      appendLongMovement,
      appendThroughPass,
    ],
  },
  manualWaits: {
    pickStart: pickFormation,
    edits: [appendManualPass, appendLongMovement],
  },
  crossingRuns: {
    pickStart: pickFormation,
    edits: [appendPass, appendManualPass, appendCrossingRuns],
  },
  dribbles: {
    pickStart: pickFormation,
    edits: [appendPass, appendLongDribble, appendShortAction],
  },
  setPlays: {
    pickStart: pickSetPlay,
    edits: [
      appendPass,
      appendManualPass,
      appendLongMovement,
      appendShortAction,
    ],
  },
} satisfies Record<string, Generator>;

export type GeneratorName = keyof typeof GENERATORS;
export const GENERATOR_NAMES = Object.keys(GENERATORS) as GeneratorName[];

/** Builds plays with a random approach and default sliders. The same seed gives the same plays. */
export function buildRandomPlays(
  name: GeneratorName,
  seed: number,
  playCount: number,
): Flow[] {
  const {pickStart, edits}: Generator = GENERATORS[name];
  const random = createRandom(
    seed * GENERATOR_NAMES.length + GENERATOR_NAMES.indexOf(name),
  );
  return Array.from({length: playCount}, () => {
    let flow = updateDefenceSettings(pickStart(random), {
      approach: random.pickElement(APPROACHES),
    });
    while (flow.actions.length < ACTION_COUNT) {
      flow = random.pickElement(edits)(flow, random);
    }
    return isChosen(random, SHOT_PROBABILITY)
      ? appendAction(flow, buildShot)
      : flow;
  });
}
