import {createId} from 'src/domain/createId';
import {
  applyScript,
  moveAlong,
  passThrough,
  passTo,
  shootAt,
  type ScriptStep,
} from 'src/domain/editor/script';
import {createFlow, createPiece} from 'src/domain/flow/factories';
import type {Annotation, Flow, Piece, TeamColor} from 'src/domain/flow/types';
import type {Note, NoteEntry} from 'src/domain/library/types';
import {createTacticsFlow} from 'src/domain/presets/createTacticsFlow';
import {getPresetFormation} from 'src/domain/presets/formations';

/**
 * A 3-1 with automatic defence. In metres: red-0 (number 4) at (10, 19) with "ball", red-1 (10) at
 * (2.5, 15), red-2 (7) at (17.5, 15) and red-3 (9) at (10, 7). blue-0 to blue-3 (2, 3, 5, 6) mark them.
 */
export function buildFlow(
  fields: Partial<Flow> = {},
  steps: readonly ScriptStep[] = [],
): Flow {
  const flow = createTacticsFlow({
    title: 'Test play',
    formation: getPresetFormation('3-1'),
    defenceMode: 'auto',
  });
  return applyScript({...flow, ...fields}, steps);
}

export function buildDrill(
  pieces: readonly Piece[],
  steps: readonly ScriptStep[] = [],
  fields: Partial<Flow> = {},
): Flow {
  return applyScript(
    createFlow({title: 'Test drill', kind: 'practice', pieces, ...fields}),
    steps,
  );
}

/** Builds an outfield player whose colour and number come from its id, such as "blue-2". */
export function buildPlayer(
  id: `${TeamColor}-${number}`,
  x: number,
  y: number,
): Piece {
  const [team, number] = id.split('-');
  return createPiece(
    'attacker',
    {x, y},
    {id, team: team as TeamColor, number: Number(number)},
  );
}

export function buildBall(id: string, x: number, y: number): Piece {
  return createPiece('ball', {x, y}, {id});
}

/** Passes between red-2 and red-0 of buildFlow, starting with one to red-2. */
export function buildPassSteps(count: number): ScriptStep[] {
  return Array.from({length: count}, (_, index) =>
    passTo(index % 2 === 0 ? 'red-2' : 'red-0'),
  );
}

/** A pass, a run down the line, a through pass and a shot. */
export function buildParalela(fields: Partial<Flow> = {}): Flow {
  return buildFlow({title: 'Paralela, right wing', ...fields}, [
    passTo('red-2'),
    moveAlong('red-0', [
      [12, 13],
      [17, 7],
    ]),
    passThrough([17, 7]),
    shootAt([9, 0]),
  ]);
}

export function buildAnnotation(fields: Partial<Annotation> = {}): Annotation {
  return {
    id: createId(),
    actionIndex: 0,
    tool: 'text',
    points: [{x: 0.25, y: 0.1}],
    text: 'Far post!',
    color: '#5EEAD4',
    size: 1,
    ...fields,
  };
}

export function buildEntry(fields: Partial<NoteEntry> = {}): NoteEntry {
  return {
    id: createId(),
    flowId: null,
    title: '',
    minutes: 10,
    description: '',
    ...fields,
  };
}

export function buildNote(fields: Partial<Note> = {}): Note {
  return {
    id: createId(),
    title: 'Test note',
    description: '',
    folderId: null,
    tags: [],
    pinned: false,
    received: false,
    updatedAt: Date.now(),
    entries: [],
    ...fields,
  };
}
