import {MAX_BACKUP_FILE_BYTES, MAX_SHARE_FILE_BYTES} from 'src/domain/limits';
import {parseText, parseValidText, readFixture} from 'test/files';
import {parseShareFile} from './parseShareFile';

const FLOW_TEXT = readFixture('paralela.ffl');
const NOTE_TEXT = readFixture('practice-plan.ffn');
const BACKUP_TEXT = readFixture('version-1/backup.ffb');

/** Sets the value at each dotted path of `changes`. */
function editText(text, changes) {
  const json = JSON.parse(text);
  for (const [path, value] of Object.entries(changes)) {
    const keys = path.split('.');
    const lastKey = keys.pop();
    keys.reduce((parent, key) => parent[key], json)[lastKey] = value;
  }
  return JSON.stringify(json);
}

function reverseKeys(_key, value) {
  return value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

describe('accepted files', () => {
  test.each([
    ['a byte-order mark', `\ufeff${FLOW_TEXT}`],
    ['CRLF line endings', FLOW_TEXT.replace(/\n/g, '\r\n')],
    ['another key order', JSON.stringify(JSON.parse(FLOW_TEXT), reverseKeys)],
    [
      'null optional fields',
      editText(FLOW_TEXT, {
        'flow.defenderTracks': null,
        'flow.actions.0.path': null,
      }),
    ],
    [
      'computed times',
      editText(FLOW_TEXT, {'flow.actions.0.computedEndMs': -5}),
    ],
    [
      'local state',
      editText(FLOW_TEXT, {
        'flow.received': false,
        'flow.pinned': true,
        'flow.pieces.0.memberId': 7,
      }),
    ],
    [
      'a newer version with unknown fields',
      editText(FLOW_TEXT, {version: 9, author: 'A', 'flow.pieces.0.height': 2}),
    ],
  ])('%s makes no difference', (_, text) => {
    expect(parseValidText(text).flow).toEqual(parseValidText(FLOW_TEXT).flow);
  });

  test('an absent waitMode means manual', () => {
    expect(parseValidText(FLOW_TEXT).flow.actions[0].waitMode).toBe('manual');
  });

  test('text length is counted in code points', () => {
    const title = '🥅'.repeat(60);
    expect(
      parseValidText(editText(FLOW_TEXT, {'flow.title': title})).flow.title,
    ).toBe(title);
  });

  test('an unpaired surrogate becomes U+FFFD', () => {
    const text = editText(FLOW_TEXT, {'flow.title': 'a\ud83e🥅\udd45'});
    expect(parseValidText(text).flow.title).toBe('a\ufffd🥅\ufffd');
  });

  test('a backup may be larger than a share file', () => {
    expect(parseShareFile(BACKUP_TEXT, MAX_BACKUP_FILE_BYTES).isValid).toBe(
      true,
    );
  });
});

describe('rejected files', () => {
  test.each([
    '',
    'Meet at six',
    'null',
    '[]',
    '{}',
    '{"format": "other", "version": 2}',
  ])('the text %j has an unknown format', text => {
    expect(parseText(text).cause).toBe('unknownFormat');
  });

  test('deeply nested arrays have an unknown format', () => {
    expect(parseText('['.repeat(100_000) + ']'.repeat(100_000)).cause).toBe(
      'unknownFormat',
    );
  });

  test('a truncated file has invalid content', () => {
    expect(parseText(FLOW_TEXT.slice(0, 500)).cause).toBe('invalidContent');
  });

  test.each([
    ['flow', FLOW_TEXT, MAX_SHARE_FILE_BYTES],
    ['note', NOTE_TEXT, MAX_SHARE_FILE_BYTES],
    ['backup', BACKUP_TEXT, MAX_BACKUP_FILE_BYTES],
  ])(
    'a %s file one byte over its limit is too large',
    (_, text, maxByteCount) => {
      expect(parseShareFile(text, maxByteCount + 1).cause).toBe('tooLarge');
    },
  );

  test.each([
    ['version', 0, 'version'],
    ['flow.title', ' ', 'flow.title'],
    ['flow.pieces', {}, 'flow.pieces: must be an array'],
    ['flow.pieces.1.x', 1.01, 'flow.pieces[1].x'],
    ['flow.pieces.1.id', 'red-0', 'flow.pieces[1]: repeats the id "red-0"'],
    ['flow.pieces.1.id', '__proto__', 'flow.pieces[1].id'],
    [
      'flow.actions.3.targetId',
      'p9',
      'flow.actions[3].targetId: "p9" does not match',
    ],
    ['flow.actions.1.actorId', 'ball', 'flow.actions[1].actorId'],
    ['flow.actions.1.path', [], 'flow.actions[1].path'],
    ['flow.actions.1.path.2.y', '0.2', 'flow.actions[1].path[2].y'],
    ['flow.actions.0.waitMs', 3001, 'flow.actions[0].waitMs'],
    ['flow.annotations.0.actionIndex', 5, 'flow.annotations[0].actionIndex'],
    ['flow.annotations.0.color', 'url(#a)', 'flow.annotations[0].color'],
  ])('%s = %j is invalid content', (path, value, expectedMessage) => {
    expect(parseText(editText(FLOW_TEXT, {[path]: value}))).toMatchObject({
      cause: 'invalidContent',
      message: expect.stringContaining(expectedMessage),
    });
  });

  test.each([
    ['note', NOTE_TEXT, 'note.entries.0.flowId'],
    ['backup', BACKUP_TEXT, 'notes.0.entries.0.flowId'],
  ])('an entry in a %s file must name a flow of that file', (_, text, path) => {
    expect(parseText(editText(text, {[path]: 'other'})).message).toContain(
      '"other" does not match any flow id',
    );
  });

  const {pieces} = JSON.parse(FLOW_TEXT).flow;
  const addPieces = (type, count) => [
    ...pieces,
    ...Array.from({length: count}, (_, index) => ({
      id: `extra-${index}`,
      type,
      x: 0,
      y: 0,
    })),
  ];

  test.each([
    ['51 actions', 'flow.actions', Array(51).fill({})],
    ['21 players', 'flow.pieces', addPieces('attacker', 12)],
    ['11 balls', 'flow.pieces', addPieces('ball', 10)],
    ['65 path points', 'flow.actions.1.path', Array(65).fill({x: 0, y: 0})],
    [
      'a path of 240 m',
      'flow.actions.1.path',
      [0, 1, 0, 1, 0, 1, 0].map(y => ({x: 0, y})),
    ],
    ['a title of 61 characters', 'flow.title', 'x'.repeat(61)],
  ])('a flow with %s exceeds a limit', (_, path, value) => {
    expect(parseText(editText(FLOW_TEXT, {[path]: value})).cause).toBe(
      'limitExceeded',
    );
  });

  test('a file with 80,000 invalid keyframes reports the first', () => {
    const tracks = Array(20).fill({
      pieceId: 'blue-0',
      keyframes: Array(4000).fill({}),
    });
    expect(
      parseText(editText(FLOW_TEXT, {'flow.defenderTracks': tracks})).message,
    ).toContain('flow.defenderTracks[0].keyframes[0].x');
  });

  test('an unknown value in a newer version asks for a newer app', () => {
    const text = editText(FLOW_TEXT, {
      version: 2,
      'flow.actions.0.type': 'feint',
    });
    expect(parseText(text).cause).toBe('newerVersion');
  });
});
