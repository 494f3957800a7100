import fc from 'fast-check';
import * as limits from 'src/domain/limits';
import {
  serializeFlowFile,
  serializeNoteFile,
} from 'src/domain/share-file/serializeShareFile';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';
import {buildEntry, buildNote} from 'test/builders';
import {parseText, parseValidText, readFixture} from 'test/files';
import {openSqliteApp} from 'test/jest/sqliteDriver';
import {createRandom} from 'test/random';
import {buildRandomlyEditedFlow} from 'test/randomEdits';
import {takeLibrarySnapshot} from './backupThunks';
import {importShareFile} from './importShareFile';
import {restoreBackup} from './restoreThunks';

const SEED = 20_261_001;

async function importFile(file) {
  const {store, database} = await openSqliteApp();
  await store.dispatch(
    file.format === 'paralela.backup'
      ? restoreBackup(file)
      : importShareFile(file),
  );
  const snapshot = await store.dispatch(takeLibrarySnapshot());
  database.close();
  return snapshot;
}

describe('export and import', () => {
  const IMPORTED_ITEM_FIELDS = {
    id: expect.any(String),
    updatedAt: expect.any(Number),
    received: true,
  };
  const buildExpectedFlow = flow => ({
    ...flow,
    ...IMPORTED_ITEM_FIELDS,
    createdAt: expect.any(Number),
    formationId: null,
  });

  const defineText = maxLength =>
    fc
      .string({unit: 'binary', maxLength, size: 'max'})
      .map(text => text.trim());
  const flowArbitrary = fc
    .tuple(fc.nat(1_000_000), fc.nat(80))
    .map(([seed, editCount]) => buildRandomlyEditedFlow(seed, editCount));
  const defineNote = flows =>
    fc
      .record({
        title: defineText(limits.MAX_TITLE_LENGTH).filter(Boolean),
        description: defineText(limits.MAX_DESCRIPTION_LENGTH),
        tags: fc.uniqueArray(
          defineText(limits.MAX_TAG_LENGTH).filter(Boolean),
          {maxLength: limits.MAX_TAG_COUNT},
        ),
        entries: fc.array(
          fc
            .record({
              flowId: fc.constantFrom(null, ...flows.map(({id}) => id)),
              title: defineText(limits.MAX_TITLE_LENGTH),
              minutes: fc.nat(limits.MAX_ENTRY_MINUTES),
              description: defineText(limits.MAX_DESCRIPTION_LENGTH),
            })
            .map(buildEntry),
          {maxLength: limits.MAX_ENTRY_COUNT},
        ),
      })
      .map(buildNote);

  test('any flow that the editor can make survives', async () => {
    await fc.assert(
      fc.asyncProperty(flowArbitrary, async flow => {
        const {library} = await importFile(
          parseValidText(serializeFlowFile(flow)),
        );
        expect(library.flows).toEqual([buildExpectedFlow(flow)]);
      }),
      {seed: SEED, numRuns: 60},
    );
  });

  test('any note that the editor can make survives', async () => {
    const flows = [1, 2, 3].map(seed => buildRandomlyEditedFlow(seed, 30));
    await fc.assert(
      fc.asyncProperty(defineNote(flows), async note => {
        const {library} = await importFile(
          parseValidText(serializeNoteFile(note, flows)),
        );
        const [importedNote] = library.notes;
        const entries = note.entries.map(entry => ({
          ...entry,
          id: expect.any(String),
          flowId: entry.flowId && expect.any(String),
        }));
        const listEntryFlows = (source, candidates) =>
          source.entries.flatMap(({flowId}) =>
            candidates.filter(({id}) => id === flowId),
          );

        expect(importedNote).toEqual({
          ...note,
          ...IMPORTED_ITEM_FIELDS,
          entries,
        });
        expect(listEntryFlows(importedNote, library.flows)).toEqual(
          listEntryFlows(note, flows).map(buildExpectedFlow),
        );
      }),
      {seed: SEED, numRuns: 30},
    );
  });
});

describe('mutated files', () => {
  const EDGE_VALUES = [
    undefined,
    null,
    true,
    0,
    1,
    -1,
    0.5,
    1e308,
    '',
    ' ',
    '__proto__',
    '\0',
    '\ud800'.repeat(20),
    [],
    [null],
    {},
  ];

  /** Returns a [parent, key] pair for each value inside `parent`. */
  function listProperties(parent) {
    return typeof parent === 'object' && parent !== null
      ? Object.keys(parent).flatMap(key => [
          [parent, key],
          ...listProperties(parent[key]),
        ])
      : [];
  }

  /** Replaces one value with an edge value, or with the value of another property of the same name. */
  function mutateFile(text, random) {
    const json = JSON.parse(text);
    const [parent, key] = random.pickElement(listProperties(json));
    const similarValues = listProperties(JSON.parse(text))
      .filter(([, otherKey]) => otherKey === key)
      .map(([otherParent]) => otherParent[key]);
    parent[key] = random.pickElement(
      random.pickElement([EDGE_VALUES, similarValues]),
    );
    return JSON.stringify(json);
  }

  function hasFinitePositions(flow) {
    return Object.values(simulateFlow(flow).tracks).every(({xs, ys}) =>
      [...xs, ...ys].every(Number.isFinite),
    );
  }

  test.each([
    'paralela.ffl',
    'version-1/flow.ffl',
    'version-1/note.ffn',
    'version-1/backup.ffb',
  ])(
    'a mutation of %s is rejected, or else saves, reloads and simulates',
    async name => {
      const random = createRandom(SEED);
      const results = Array.from({length: 100}, () =>
        parseText(mutateFile(readFixture(name), random)),
      );
      expect(new Set(results.map(result => result.isValid))).toEqual(
        new Set([true, false]),
      );

      for (const {file} of results.filter(result => result.isValid)) {
        const {library, unreadableItems} = await importFile(file);
        expect(unreadableItems).toEqual([]);
        expect(library.flows.every(hasFinitePositions)).toBe(true);
      }
    },
  );

  test('a file truncated at any length is rejected', () => {
    const text = readFixture('version-1/flow.ffl').trim();
    fc.assert(
      fc.property(fc.nat(text.length - 1), length => {
        expect(parseText(text.slice(0, length)).isValid).toBe(false);
      }),
      {seed: SEED},
    );
  });
});
