import {COURT_LENGTH_M, COURT_WIDTH_M} from 'src/domain/court/court';
import {
  buildMovement,
  buildPass,
  buildShot,
  buildThroughPass,
  buildWinBall,
  type ActionResult,
} from 'src/domain/editor/buildAction';
import {
  changeReceiver,
  deleteAction,
  insertAction,
  moveAction,
  redrawAction,
  refitWaits,
  replaceAction,
} from 'src/domain/editor/editActions';
import {
  addAnnotation,
  deleteAnnotation,
  moveAnnotation,
  scaleAnnotation,
} from 'src/domain/editor/editAnnotations';
import {
  assignMark,
  clearDefenderTrack,
  recordDefenderTrack,
} from 'src/domain/editor/editDefence';
import {
  addPiece,
  canRecolorPiece,
  canRotatePiece,
  recolorPiece,
  removePiece,
  rotatePiece,
  unpinPiece,
} from 'src/domain/editor/editPieces';
import {
  createEntryContext,
  getRestPosition,
} from 'src/domain/editor/entryContext';
import {findFreePosition} from 'src/domain/editor/findFreePosition';
import {findRepair} from 'src/domain/editor/findRepair';
import {mirrorFlow} from 'src/domain/editor/mirrorFlow';
import {movePiece} from 'src/domain/editor/movePiece';
import {isRejection, type EditResult} from 'src/domain/editor/rejection';
import {resolveVariant} from 'src/domain/flow/annotations';
import {isPassType} from 'src/domain/flow/factories';
import {getActingPlayers, isBall} from 'src/domain/flow/pieces';
import {
  ANNOTATION_TOOLS,
  BALL_TIMING_MODES,
  PASS_STYLES,
  PIECE_TYPES,
  RECEIVE_STYLES,
  SWAP_SCOPES,
  TEAM_COLORS,
  WIN_MODES,
  type Flow,
  type Piece,
} from 'src/domain/flow/types';
import type {Path} from 'src/domain/geometry/path';
import type {Point} from 'src/domain/geometry/point';
import {MAX_WAIT_MS} from 'src/domain/limits';
import {createTacticsFlow} from 'src/domain/presets/createTacticsFlow';
import {getSetPlayFormation} from 'src/domain/presets/setPlays';
import {computeTimeline} from 'src/domain/timeline/computeTimeline';
import {buildBall, buildDrill, buildFlow, buildPlayer} from './builders';
import {createRandom, type Random} from './random';

type EditGenerator = (flow: Flow, random: Random) => EditResult;

const TEXTS = ['Far post!', `Ken's "run" <b>100%</b>`, 'ピヴォ当て 🥅'];

/** Positions reach slightly outside the court, as a finger can. */
function pickPosition(random: Random): Point {
  return {
    x: random.getNumber(-1, COURT_WIDTH_M + 1),
    y: random.getNumber(-1, COURT_LENGTH_M * 0.7),
  };
}

function pickTrace(random: Random): Path {
  return Array.from({length: random.pickElement([2, 3, 5])}, () =>
    pickPosition(random),
  );
}

function pickIndex(random: Random, count: number): number {
  return Math.floor(random.getNumber(0, count));
}

function insertRandomAction(flow: Flow, random: Random): EditResult {
  const player = random.pickElement(getActingPlayers(flow));
  const index = random.pickElement([
    flow.actions.length,
    flow.actions.length,
    pickIndex(random, flow.actions.length),
  ]);
  const context = createEntryContext(
    flow,
    index,
    random.pickElement(flow.pieces.filter(isBall))?.id,
  );
  if (!player) {
    return flow;
  }
  const holderId = context.selection?.holderId ?? player.id;
  const build = random.pickElement<() => ActionResult>([
    () => buildPass(context, player.id),
    () => buildPass(context, player.id),
    () => buildMovement(context, player.id, pickTrace(random)),
    () =>
      buildMovement(
        context,
        player.id,
        [player.id, holderId].map(id => getRestPosition(context, id)),
      ),
    () => buildThroughPass(context, pickTrace(random)),
    () =>
      flow.kind === 'practice'
        ? buildWinBall(context, flow.actions[index - 1]?.actorId ?? player.id)
        : buildShot(context),
  ]);
  return insertAction(flow, index, build());
}

function editRandomAction(flow: Flow, random: Random): EditResult {
  const index = pickIndex(random, flow.actions.length);
  const action = flow.actions[index];
  if (!action) {
    return flow;
  }
  const {invalidAction} = computeTimeline(flow);
  const edits: ((() => EditResult) | false)[] = [
    () => deleteAction(flow, index),
    () => moveAction(flow, index, pickIndex(random, flow.actions.length)),
    () =>
      replaceAction(flow, index, {
        waitMode: 'manual',
        waitMs: pickIndex(random, MAX_WAIT_MS),
      }),
    action.path.length > 0 &&
      (() => redrawAction(flow, index, pickTrace(random))),
    action.type === 'run' &&
      (() => replaceAction(flow, index, {isBlock: true})),
    action.type === 'winBall' &&
      (() =>
        replaceAction(flow, index, {
          winMode: random.pickElement(WIN_MODES),
          swapScope: random.pickElement(SWAP_SCOPES),
        })),
    isPassType(action.type) &&
      (() =>
        changeReceiver(
          flow,
          index,
          random.pickElement(getActingPlayers(flow)).id,
        )),
    isPassType(action.type) &&
      (() =>
        replaceAction(flow, index, {
          receive: random.pickElement(RECEIVE_STYLES),
          passStyle: random.pickElement(PASS_STYLES),
        })),
    invalidAction !== null &&
      (() => findRepair(flow, invalidAction.actionIndex).flow),
  ];
  return random.pickElement(edits.filter(edit => edit !== false))();
}

function editRandomAnnotation(flow: Flow, random: Random): EditResult {
  const tool = random.pickElement(ANNOTATION_TOOLS);
  const id = random.pickElement(flow.annotations)?.id;
  const style = {
    tool,
    actionIndex: pickIndex(random, flow.actions.length),
    text:
      tool === 'text' ? random.pickElement(TEXTS) : resolveVariant(tool, null),
    color: '#FFC933',
    size: 1,
  };
  return random.pickElement<() => EditResult>([
    () => addAnnotation(flow, style, pickTrace(random)),
    () => addAnnotation(flow, style, pickTrace(random)),
    () => moveAnnotation(flow, id, pickPosition(random)),
    () => scaleAnnotation(flow, id, random.getNumber(0.2, 6)),
    () => deleteAnnotation(flow, id),
  ])();
}

function editRandomDrillPiece(
  flow: Flow,
  piece: Piece,
  random: Random,
): EditResult {
  const type = random.pickElement(
    PIECE_TYPES.filter(pieceType => pieceType !== 'defender'),
  );
  const team = random.pickElement(TEAM_COLORS);
  return random.pickElement<() => EditResult>([
    () =>
      addPiece(
        flow,
        {type, team: type === 'attacker' ? team : null},
        findFreePosition(flow, type, pickPosition(random)),
      ),
    () => (flow.pieces.length > 1 ? removePiece(flow, piece.id) : flow),
    () => (canRotatePiece(piece) ? rotatePiece(flow, piece.id) : flow),
    () =>
      canRecolorPiece(flow, piece) ? recolorPiece(flow, piece.id, team) : flow,
    () =>
      refitWaits({
        ...flow,
        ballTimingMode: random.pickElement(BALL_TIMING_MODES),
      }),
  ])();
}

function editRandomDefender(flow: Flow, random: Random): EditResult {
  const {id} = random.pickElement(
    flow.pieces.filter(piece => piece.type === 'defender'),
  );
  return random.pickElement<() => EditResult>([
    () => assignMark(flow, id, random.pickElement(getActingPlayers(flow)).id),
    () =>
      recordDefenderTrack(
        flow,
        id,
        pickTrace(random).map((position, index) => ({
          ...position,
          tMs: index * 500,
        })),
      ),
    () => clearDefenderTrack(flow, id),
    () => unpinPiece(flow, id),
  ])();
}

const EDIT_GENERATORS: readonly EditGenerator[] = [
  insertRandomAction,
  insertRandomAction,
  insertRandomAction,
  insertRandomAction,
  editRandomAction,
  editRandomAction,
  editRandomAnnotation,
  (flow, random) =>
    random.getNumber(0, 1) < 0.2
      ? mirrorFlow(flow)
      : movePiece(
          flow,
          random.pickElement(flow.pieces).id,
          pickPosition(random),
        ),
  (flow, random) =>
    flow.kind === 'practice'
      ? editRandomDrillPiece(flow, random.pickElement(flow.pieces), random)
      : editRandomDefender(flow, random),
];

/** Applies one random operation of the editor, which may be rejected. */
export function applyRandomEdit(flow: Flow, random: Random): EditResult {
  return random.pickElement(EDIT_GENERATORS)(flow, random);
}

export function pickInitialFlow(random: Random): Flow {
  const restart = random.pickElement(['kickin', 'corner'] as const);
  return random.pickElement<() => Flow>([
    () => buildFlow(),
    () =>
      createTacticsFlow({
        title: 'Set play',
        formation: getSetPlayFormation(restart, 'left'),
        defenceMode: 'auto',
        setPlay: restart,
      }),
    () =>
      buildDrill([
        buildPlayer('red-1', 5, 10),
        buildPlayer('red-2', 15, 10),
        buildPlayer('blue-3', 6, 11),
        buildPlayer('blue-4', 12, 14),
        buildBall('ball-1', 5, 10),
        buildBall('ball-2', 15, 10),
      ]),
  ])();
}

/** The same seed gives the same flow, apart from its ids and timestamps. */
export function buildRandomlyEditedFlow(seed: number, editCount: number): Flow {
  const random = createRandom(seed);
  let flow = pickInitialFlow(random);
  for (let editIndex = 0; editIndex < editCount; editIndex++) {
    const result = applyRandomEdit(flow, random);
    flow = isRejection(result) ? flow : result;
  }
  return flow;
}
