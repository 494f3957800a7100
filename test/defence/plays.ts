import {updateDefenceSettings} from 'src/domain/editor/editDefence';
import {movePiece} from 'src/domain/editor/movePiece';
import {
  applyScript,
  moveAlong,
  passTo,
  shootAt,
  type ScriptStep,
} from 'src/domain/editor/script';
import {
  APPROACHES,
  SET_PIECE_SHAPES,
  type Approach,
  type Flow,
  type SetPieceShape,
} from 'src/domain/flow/types';
import {createTacticsFlow} from 'src/domain/presets/createTacticsFlow';
import {
  getPresetFormation,
  type PresetFormationId,
} from 'src/domain/presets/formations';
import {
  getSetPlayFormation,
  type CourtSide,
  type Restart,
} from 'src/domain/presets/setPlays';
import {buildParalela} from 'test/builders';

export function buildFormationPlay(
  formationId: PresetFormationId,
  steps: readonly ScriptStep[] = [],
): Flow {
  const formation = getPresetFormation(formationId);
  return applyScript(
    createTacticsFlow({title: formationId, formation, defenceMode: 'auto'}),
    steps,
  );
}

interface SetPlayOptions {
  readonly restart: Restart;
  readonly side?: CourtSide;
  readonly shape?: SetPieceShape;
  /** Ignored for a corner. */
  readonly kickInY?: number;
}

/** red-0 is the kicker. */
export function buildSetPlay(
  {restart, side = 'right', shape, kickInY = 10}: SetPlayOptions,
  steps: readonly ScriptStep[] = [],
): Flow {
  const flow = createTacticsFlow({
    title: restart,
    formation: getSetPlayFormation(restart, side),
    defenceMode: 'auto',
    setPlay: restart,
    setPieceShape: shape,
  });
  return applyScript(
    movePiece(flow, 'red-0', {x: side === 'right' ? 20 : 0, y: kickInY}),
    steps,
  );
}

export function buildCirculation(): Flow {
  return buildFormationPlay(
    '3-1',
    ['red-2', 'red-0', 'red-1', 'red-0'].map(id =>
      passTo(id, {receive: 'hold'}),
    ),
  );
}

function buildOneTwo(): Flow {
  return buildFormationPlay('3-1', [
    passTo('red-2'),
    passTo('red-3', {receive: 'immediate'}),
    moveAlong('red-2', [[16, 6]]),
    passTo('red-2'),
    shootAt([9, 0]),
  ]);
}

/** red-1 and red-2 exchange wings while red-0 holds the ball. */
export function buildCrossingRuns(): Flow {
  return buildFormationPlay('3-1', [
    moveAlong('red-1', [[17.5, 13]]),
    moveAlong('red-2', [[2.5, 15]]),
    passTo('red-1', {receive: 'hold'}),
  ]);
}

function buildPivotLayOff(): Flow {
  return buildFormationPlay('3-1', [
    passTo('red-2'),
    passTo('red-3', {receive: 'hold'}),
    moveAlong('red-0', [[13, 10]]),
    moveAlong('red-1', [[6.5, 2]]),
    passTo('red-0', {receive: 'immediate'}),
    passTo('red-1', {receive: 'immediate'}),
    shootAt([9, 0]),
  ]);
}

function buildPowerPlay(): Flow {
  return buildFormationPlay(
    'powerPlay',
    ['red-1', 'red-3', 'red-1', 'red-goalkeeper', 'red-0', 'red-2'].map(id =>
      passTo(id, {receive: 'hold'}),
    ),
  );
}

function buildGoalClearance(approach: Approach): Flow {
  const flow = buildFormationPlay('goalClearance', [
    passTo('red-0', {receive: 'hold'}),
    passTo('red-2'),
    moveAlong('red-3', [[10, 8]]),
    moveAlong('red-1', [[17.5, 19]]),
    moveAlong('red-0', [[3, 20]]),
    passTo('red-1'),
    moveAlong('red-2', [[10, 19]]),
    moveAlong('red-1', [[17, 12]]),
  ]);
  return updateDefenceSettings(flow, {approach});
}

function buildKickIn(shape: SetPieceShape): Flow {
  return buildSetPlay({restart: 'kickin', shape}, [
    moveAlong('red-2', [[5, 6]]),
    passTo('red-3', {receive: 'hold', waitMode: 'manual', waitMs: 1000}),
    passTo('red-2'),
    shootAt([11, 0]),
  ]);
}

function buildCorner(shape: SetPieceShape): Flow {
  return buildSetPlay({restart: 'corner', shape}, [
    moveAlong('red-3', [[12, 11]]),
    passTo('red-1', {receive: 'hold', waitMode: 'manual', waitMs: 1000}),
    passTo('red-3'),
    shootAt([9, 0]),
  ]);
}

/** The standard futsal moves, keyed by name. */
export function buildNamedPlays(): Record<string, Flow> {
  return Object.fromEntries([
    ['circulation', buildCirculation()],
    ['one-two', buildOneTwo()],
    ['paralela', buildParalela()],
    ['crossing runs', buildCrossingRuns()],
    ['pivot lay-off', buildPivotLayOff()],
    ['power play', buildPowerPlay()],
    ...SET_PIECE_SHAPES.map(shape => [`kick-in, ${shape}`, buildKickIn(shape)]),
    ...SET_PIECE_SHAPES.map(shape => [`corner, ${shape}`, buildCorner(shape)]),
    ...APPROACHES.map(approach => [
      `build-up, ${approach}`,
      buildGoalClearance(approach),
    ]),
  ]);
}
