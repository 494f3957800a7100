import type {Folder} from 'src/domain/library/types';

export const SAMPLE_FOLDERS = {
  attack: {id: 'sample-folder-attack', name: 'Attack', kind: 'flow'},
  setPlays: {id: 'sample-folder-set-plays', name: 'Set plays', kind: 'flow'},
  drills: {id: 'sample-folder-drills', name: 'Drills', kind: 'flow'},
  practices: {
    id: 'sample-folder-practices',
    name: 'Practice plans',
    kind: 'note',
  },
} satisfies Record<string, Folder>;
