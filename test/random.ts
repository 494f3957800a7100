import {
  buildMovement,
  buildPass,
  buildThroughPass,
  type ActionResult,
} from 'src/domain/editor/buildAction';
import {insertAction} from 'src/domain/editor/editActions';
import {
  createEntryContext,
  getRestPosition,
  type EntryContext,
} from 'src/domain/editor/entryContext';
import {isRejection} from 'src/domain/editor/rejection';
import {getActingPlayers, isBall} from 'src/domain/flow/pieces';
import {RECEIVE_STYLES, type Flow} from 'src/domain/flow/types';
import {clampNumber, type Point} from 'src/domain/geometry/point';
import {createTacticsFlow} from 'src/domain/presets/createTacticsFlow';
import {
  PRESET_FORMATION_IDS,
  getPresetFormation,
} from 'src/domain/presets/formations';

export interface Random {
  getNumber(min: number, max: number): number;
  pickElement<Element>(elements: readonly Element[]): Element;
}

/** A seeded Lehmer generator. */
export function createRandom(seed: number): Random {
  const modulus = 2_147_483_647;
  let state = ((Math.abs(seed) * 1_000_003) % (modulus - 1)) + 1;
  function getNumber(min: number, max: number): number {
    state = (state * 48_271) % modulus;
    return min + ((max - min) * (state - 1)) / (modulus - 1);
  }
  return {
    getNumber,
    pickElement: elements =>
      elements[Math.floor(getNumber(0, elements.length))],
  };
}

function buildRandomAction(
  context: EntryContext,
  random: Random,
): ActionResult {
  const players = getActingPlayers(context.flow).filter(
    player => player.type !== 'goalkeeper',
  );
  const player = random.pickElement(players);
  const start = getRestPosition(context, player.id);
  const pickNear = ({x, y}: Point): Point => ({
    x: clampNumber(x + random.getNumber(-5, 5), 1, 19),
    y: clampNumber(y + random.getNumber(-5, 5), 3, Math.max(23, y)),
  });
  const roll = random.getNumber(0, 1);
  if (roll < 0.45) {
    const waypoint = pickNear(start);
    return buildMovement(context, player.id, [
      start,
      waypoint,
      pickNear(waypoint),
    ]);
  }
  const pass =
    roll < 0.9
      ? buildPass(context, player.id)
      : buildThroughPass(context, [pickNear(start)]);
  return isRejection(pass)
    ? pass
    : {...pass, receive: random.pickElement(RECEIVE_STYLES)};
}

/** Appends random passes, runs, dribbles and through passes until `flow` has `actionCount` actions. */
export function addRandomActions(
  flow: Flow,
  actionCount: number,
  random: Random,
): Flow {
  const balls = flow.pieces.filter(isBall);
  let current = flow;
  while (current.actions.length < actionCount) {
    const context = createEntryContext(
      current,
      current.actions.length,
      random.pickElement(balls).id,
    );
    const result = insertAction(
      current,
      current.actions.length,
      buildRandomAction(context, random),
    );
    current = isRejection(result) ? current : result;
  }
  return current;
}

/** Builds a tactics flow from a random preset formation. The same seed gives the same play. */
export function buildRandomFlow(seed: number, actionCount: number): Flow {
  const random = createRandom(seed);
  const formation = getPresetFormation(
    random.pickElement(PRESET_FORMATION_IDS),
  );
  return addRandomActions(
    createTacticsFlow({
      title: `Random play ${seed}`,
      formation,
      defenceMode: 'auto',
    }),
    actionCount,
    random,
  );
}
