import type {ChildTable, Table} from './statements';

const ITEM_COLUMNS = [
  'id',
  'title',
  'folderId',
  'pinned',
  'received',
  'updatedAt',
  'searchIndex',
];

export const FOLDERS: Table = {
  name: 'folders',
  columns: ['id', 'name', 'kind'],
};
export const FORMATIONS: Table = {
  name: 'formations',
  columns: ['id', 'name', 'builtIn', 'positions'],
  booleanColumns: ['builtIn'],
  jsonColumns: ['positions'],
};
export const TEAMS: Table = {
  name: 'teams',
  columns: ['id', 'name', 'updatedAt'],
};
export const MEMBERS: Table = {
  name: 'members',
  columns: ['id', 'teamId', 'listIndex', 'name', 'number'],
};

export const FLOWS: Table = {
  name: 'flows',
  columns: [
    ...ITEM_COLUMNS,
    'kind',
    'formationId',
    'setPlay',
    'defenceMode',
    'ballTimingMode',
    'viewRange',
    'gridOn',
    'createdAt',
  ],
  booleanColumns: ['pinned', 'received', 'gridOn'],
};
export const FLOW_TAGS: ChildTable = {
  name: 'flowTags',
  parentColumn: 'flowId',
  columns: ['tag'],
};
export const PIECES: ChildTable = {
  name: 'pieces',
  parentColumn: 'flowId',
  columns: [
    'id',
    'type',
    'team',
    'memberId',
    'name',
    'number',
    'x',
    'y',
    'pinned',
    'rotationDegrees',
  ],
  booleanColumns: ['pinned'],
};
export const ACTIONS: ChildTable = {
  name: 'actions',
  parentColumn: 'flowId',
  columns: [
    'id',
    'type',
    'actorId',
    'targetId',
    'ballId',
    'path',
    'receive',
    'passStyle',
    'waitMs',
    'waitMode',
    'winMode',
    'swapScope',
    'isBlock',
  ],
  booleanColumns: ['isBlock'],
  jsonColumns: ['path'],
};
export const DEFENCE_SETTINGS: ChildTable = {
  name: 'defenceSettings',
  parentColumn: 'flowId',
  columns: [
    'approach',
    'cover',
    'gkDepth',
    'speed',
    'reactionS',
    'setPieceShape',
    'marks',
  ],
  jsonColumns: ['marks'],
};
export const DEFENDER_TRACKS: ChildTable = {
  name: 'defenderTracks',
  parentColumn: 'flowId',
  columns: ['pieceId', 'keyframes'],
  jsonColumns: ['keyframes'],
};
export const ANNOTATIONS: ChildTable = {
  name: 'annotations',
  parentColumn: 'flowId',
  columns: ['id', 'actionIndex', 'tool', 'points', 'text', 'color', 'size'],
  jsonColumns: ['points'],
};

export const NOTES: Table = {
  name: 'notes',
  columns: [...ITEM_COLUMNS, 'description'],
  booleanColumns: ['pinned', 'received'],
};
export const NOTE_TAGS: ChildTable = {
  name: 'noteTags',
  parentColumn: 'noteId',
  columns: ['tag'],
};
export const NOTE_ENTRIES: ChildTable = {
  name: 'noteEntries',
  parentColumn: 'noteId',
  columns: ['id', 'flowId', 'title', 'minutes', 'description'],
};
