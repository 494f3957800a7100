import {flowDrafted} from 'src/data/redux/drafts/draftsSlice';
import {buildFlow} from 'test/builders';
import {corruptFlow, dumpDatabase, openSqliteApp} from 'test/jest/sqliteDriver';
import {
  EMPTY_LIBRARY,
  LIBRARY_TIMESTAMP,
  buildLibrary,
  buildOwnFlows,
} from 'test/libraryBuilders';
import {previewRestore, restoreBackup} from './restoreThunks';

const library = buildLibrary();
const [play] = library.flows;

beforeEach(() => jest.useFakeTimers({advanceTimers: true}));
afterEach(() => jest.useRealTimers());

test('a preview writes nothing', async () => {
  const {store, readLibrary} = await openSqliteApp();
  await store.dispatch(previewRestore(library));
  expect(await readLibrary()).toEqual(EMPTY_LIBRARY);
});

test('a second restore changes nothing', async () => {
  const backup = {...library, flows: [...library.flows, ...buildOwnFlows(12)]};
  const {store, database} = await openSqliteApp({
    flows: buildOwnFlows(3, 'Local'),
    team: {
      id: 'local',
      name: '',
      members: [{id: 'local-7', name: 'Ken', number: 7}],
      updatedAt: 1,
    },
  });
  await store.dispatch(restoreBackup(backup));
  const expectedDump = dumpDatabase(database);
  await store.dispatch(restoreBackup(backup));
  expect(dumpDatabase(database)).toEqual(expectedDump);
});

test('records that the backup lacks are kept', async () => {
  const {store, readLibrary} = await openSqliteApp(library);
  const flow = buildFlow({updatedAt: 1});
  await store.dispatch(restoreBackup({...EMPTY_LIBRARY, flows: [flow]}));
  expect(await readLibrary()).toEqual({
    ...library,
    flows: [...library.flows, flow],
  });
});

test('an unsaved edit wins over a backup that is newer than the stored flow', async () => {
  const {store, repositories} = await openSqliteApp({
    flows: [{...play, updatedAt: 1}],
  });
  jest
    .spyOn(repositories, 'saveBatch')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  store.dispatch(
    flowDrafted({...play, title: 'Edited', updatedAt: LIBRARY_TIMESTAMP + 1}),
  );
  await store.dispatch(restoreBackup(library));
  expect((await repositories.flows.findByIds([play.id])).items).toMatchObject([
    {title: 'Edited'},
  ]);
});

test('a restored note keeps its entry for a flow whose save had failed', async () => {
  const {store, repositories, readLibrary} = await openSqliteApp();
  jest
    .spyOn(repositories, 'saveBatch')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  store.dispatch(flowDrafted(play));
  await store.dispatch(restoreBackup(library));
  expect((await readLibrary()).notes).toEqual(library.notes);
});

test('an unreadable flow is not overwritten', async () => {
  const {store, database} = await openSqliteApp(library);
  corruptFlow(database, play.id);
  const expectedDump = dumpDatabase(database);
  await store.dispatch(restoreBackup(library));
  expect(dumpDatabase(database)).toEqual(expectedDump);
});

test('stored flows past the first page are compared too', async () => {
  const flows = buildOwnFlows(401);
  const {store} = await openSqliteApp({flows});
  const plan = await store.dispatch(previewRestore({...EMPTY_LIBRARY, flows}));
  expect(plan.flows.unchanged).toHaveLength(401);
});
