export const CREATE_TABLES: readonly string[] = [
  `CREATE TABLE teams (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,
  `CREATE TABLE members (
    id TEXT PRIMARY KEY NOT NULL,
    teamId TEXT NOT NULL REFERENCES teams (id) ON DELETE CASCADE,
    listIndex INTEGER NOT NULL,
    name TEXT NOT NULL,
    number INTEGER NOT NULL
  )`,
  `CREATE TABLE folders (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    kind TEXT NOT NULL
  )`,
  `CREATE TABLE formations (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    builtIn INTEGER NOT NULL,
    positions TEXT NOT NULL
  )`,
  // formationId has no foreign key, because it may name a preset or a deleted formation.
  `CREATE TABLE flows (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    kind TEXT NOT NULL,
    folderId TEXT REFERENCES folders (id) ON DELETE SET NULL,
    pinned INTEGER NOT NULL,
    received INTEGER NOT NULL,
    formationId TEXT,
    setPlay TEXT NOT NULL,
    defenceMode TEXT NOT NULL,
    ballTimingMode TEXT NOT NULL,
    viewRange TEXT NOT NULL,
    gridOn INTEGER NOT NULL,
    searchIndex TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,
  'CREATE INDEX flowsByListOrder ON flows (pinned DESC, updatedAt DESC, id)',
  'CREATE INDEX flowsByFolder ON flows (folderId)',
  `CREATE TABLE flowTags (
    flowId TEXT NOT NULL REFERENCES flows (id) ON DELETE CASCADE,
    listIndex INTEGER NOT NULL,
    tag TEXT NOT NULL,
    PRIMARY KEY (flowId, listIndex)
  )`,
  'CREATE INDEX flowTagsByTag ON flowTags (tag, flowId)',
  `CREATE TABLE pieces (
    flowId TEXT NOT NULL REFERENCES flows (id) ON DELETE CASCADE,
    listIndex INTEGER NOT NULL,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    team TEXT,
    memberId TEXT REFERENCES members (id) ON DELETE SET NULL,
    name TEXT,
    number INTEGER,
    x REAL NOT NULL,
    y REAL NOT NULL,
    pinned INTEGER NOT NULL,
    rotationDegrees REAL NOT NULL,
    PRIMARY KEY (flowId, id)
  )`,
  'CREATE INDEX piecesByMember ON pieces (memberId) WHERE memberId IS NOT NULL',
  `CREATE TABLE actions (
    flowId TEXT NOT NULL REFERENCES flows (id) ON DELETE CASCADE,
    listIndex INTEGER NOT NULL,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    actorId TEXT NOT NULL,
    targetId TEXT,
    ballId TEXT,
    path TEXT NOT NULL,
    receive TEXT,
    passStyle TEXT NOT NULL,
    waitMs INTEGER NOT NULL,
    waitMode TEXT NOT NULL,
    winMode TEXT,
    swapScope TEXT NOT NULL,
    isBlock INTEGER NOT NULL,
    PRIMARY KEY (flowId, listIndex),
    FOREIGN KEY (flowId, actorId) REFERENCES pieces (flowId, id) ON DELETE CASCADE,
    FOREIGN KEY (flowId, targetId) REFERENCES pieces (flowId, id) ON DELETE CASCADE,
    FOREIGN KEY (flowId, ballId) REFERENCES pieces (flowId, id) ON DELETE CASCADE
  )`,
  `CREATE TABLE defenceSettings (
    flowId TEXT PRIMARY KEY NOT NULL REFERENCES flows (id) ON DELETE CASCADE,
    listIndex INTEGER NOT NULL,
    approach TEXT NOT NULL,
    cover INTEGER NOT NULL,
    gkDepth INTEGER NOT NULL,
    speed REAL NOT NULL,
    reactionS REAL NOT NULL,
    setPieceShape TEXT,
    marks TEXT NOT NULL
  )`,
  `CREATE TABLE defenderTracks (
    flowId TEXT NOT NULL REFERENCES flows (id) ON DELETE CASCADE,
    listIndex INTEGER NOT NULL,
    pieceId TEXT NOT NULL,
    keyframes TEXT NOT NULL,
    PRIMARY KEY (flowId, pieceId),
    FOREIGN KEY (flowId, pieceId) REFERENCES pieces (flowId, id) ON DELETE CASCADE
  )`,
  `CREATE TABLE annotations (
    flowId TEXT NOT NULL REFERENCES flows (id) ON DELETE CASCADE,
    listIndex INTEGER NOT NULL,
    id TEXT NOT NULL,
    actionIndex INTEGER NOT NULL,
    tool TEXT NOT NULL,
    points TEXT NOT NULL,
    text TEXT,
    color TEXT NOT NULL,
    size REAL NOT NULL,
    PRIMARY KEY (flowId, listIndex)
  )`,
  `CREATE TABLE notes (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    description TEXT NOT NULL,
    folderId TEXT REFERENCES folders (id) ON DELETE SET NULL,
    pinned INTEGER NOT NULL,
    received INTEGER NOT NULL,
    searchIndex TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,
  'CREATE INDEX notesByListOrder ON notes (pinned DESC, updatedAt DESC, id)',
  'CREATE INDEX notesByFolder ON notes (folderId)',
  `CREATE TABLE noteTags (
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    listIndex INTEGER NOT NULL,
    tag TEXT NOT NULL,
    PRIMARY KEY (noteId, listIndex)
  )`,
  'CREATE INDEX noteTagsByTag ON noteTags (tag, noteId)',
  `CREATE TABLE noteEntries (
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    listIndex INTEGER NOT NULL,
    id TEXT NOT NULL,
    flowId TEXT REFERENCES flows (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    minutes INTEGER NOT NULL,
    description TEXT NOT NULL,
    PRIMARY KEY (noteId, listIndex)
  )`,
  'CREATE INDEX noteEntriesByFlow ON noteEntries (flowId)',
];
