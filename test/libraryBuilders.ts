import type {Library} from 'src/domain/backup/library';
import {passTo} from 'src/domain/editor/script';
import type {Flow} from 'src/domain/flow/types';
import {getPresetFormation} from 'src/domain/presets/formations';
import {
  buildAnnotation,
  buildBall,
  buildDrill,
  buildEntry,
  buildNote,
  buildParalela,
  buildPlayer,
} from './builders';

export const EMPTY_LIBRARY: Library = {
  flows: [],
  notes: [],
  folders: [],
  formations: [],
  team: null,
};

/** 1 October 2026, 18:30 UTC. */
export const LIBRARY_TIMESTAMP = Date.UTC(2026, 9, 1, 18, 30);

/** Builds `count` own flows whose ids and titles start with `prefix`. */
export function buildOwnFlows(count: number, prefix: string = 'Play'): Flow[] {
  const flow = buildParalela();
  return Array.from({length: count}, (_, index) => ({
    ...flow,
    id: `${prefix}-${index}`,
    title: `${prefix} ${index + 1}`,
    updatedAt: LIBRARY_TIMESTAMP - index,
  }));
}

/** A small library with every kind of record and reference. Its flows are in Home's order. */
export function buildLibrary(): Library {
  const play = buildParalela({
    id: 'play',
    folderId: 'attack',
    formationId: 'wide',
    pinned: true,
    tags: ['attack', '3-1'],
    createdAt: LIBRARY_TIMESTAMP,
    updatedAt: LIBRARY_TIMESTAMP,
  });
  const drill = buildDrill(
    [
      buildPlayer('red-1', 6, 16),
      buildPlayer('red-2', 14, 16),
      buildPlayer('red-3', 10, 9),
      buildPlayer('blue-4', 10, 14),
      buildBall('ball', 6, 16),
    ],
    [passTo('red-2'), passTo('red-3'), passTo('red-1')],
    {
      id: 'drill',
      title: '3v1 rondo',
      received: true,
      createdAt: LIBRARY_TIMESTAMP,
      updatedAt: LIBRARY_TIMESTAMP,
    },
  );
  return {
    flows: [
      {
        ...play,
        pieces: play.pieces.map(piece =>
          piece.id === 'red-2'
            ? {...piece, memberId: 'member-7', name: 'Ken', number: 7}
            : piece,
        ),
        annotations: [buildAnnotation({actionIndex: 2})],
        defenderTracks: [
          {
            pieceId: 'blue-1',
            keyframes: [
              {tMs: 0, x: 0.25, y: 0.3},
              {tMs: 2000, x: 0.4, y: 0.2},
            ],
          },
        ],
      },
      drill,
    ],
    notes: [
      buildNote({
        id: 'plan',
        title: 'Thursday practice',
        description: 'Attack the space behind the wing defender.',
        folderId: 'sessions',
        tags: ['under 15'],
        updatedAt: LIBRARY_TIMESTAMP,
        entries: [
          buildEntry({
            flowId: 'drill',
            minutes: 10,
            description: 'Two touches',
          }),
          buildEntry({title: 'Water break', minutes: 5}),
          buildEntry({flowId: 'play', minutes: 15, description: 'Full speed'}),
        ],
      }),
    ],
    folders: [
      {id: 'attack', name: 'Attack', kind: 'flow'},
      {id: 'sessions', name: 'Sessions', kind: 'note'},
    ],
    formations: [
      {
        ...getPresetFormation('4-0'),
        id: 'wide',
        name: 'Wide 4-0',
        builtIn: false,
      },
    ],
    team: {
      id: 'team',
      name: 'First team',
      members: [
        {id: 'member-7', name: 'Ken', number: 7},
        {id: 'member-9', name: 'Leo', number: 9},
      ],
      updatedAt: LIBRARY_TIMESTAMP,
    },
  };
}
