import {StackActions} from '@react-navigation/native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {takeLibrarySnapshot} from 'src/data/redux/transfer/backupThunks';
import {serializeBackupFile} from 'src/domain/backup/serializeBackupFile';
import {serializeNoteFile} from 'src/domain/share-file/serializeShareFile';
import {buildEntry, buildNote} from 'test/builders';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {buildIncomingFile, readFixture} from 'test/files';
import {advanceTime, pressControl, renderScene} from 'test/jest/renderScene';
import {corruptFlow, openSqliteApp} from 'test/jest/sqliteDriver';
import {
  LIBRARY_TIMESTAMP,
  buildLibrary,
  buildOwnFlows,
} from 'test/libraryBuilders';
import {ImportScene} from '.';

const library = buildLibrary();
const FLOW_FILE = buildIncomingFile(readFixture('paralela.ffl'));
const NOTE_FILE = buildIncomingFile(
  serializeNoteFile(library.notes[0], library.flows),
);
const BACKUP_FILE = buildIncomingFile(
  serializeBackupFile(library, LIBRARY_TIMESTAMP),
);
const CAP_HINT = "Received flows don't count toward your 10";

async function renderImport(file, options = {}) {
  const scene = await renderScene('Import', ImportScene, {
    params: {file},
    ...options,
  });
  return {
    ...scene,
    countFlows: async () =>
      (await scene.store.dispatch(takeLibrarySnapshot())).library.flows.length,
    listRouteNames: () =>
      scene.navigation.getRootState().routes.map(({name}) => name),
  };
}

describe('a flow file', () => {
  test('shows its summary', async () => {
    await renderImport(FLOW_FILE);
    expect(
      screen.getByText('Tactics · 5 actions · Auto defence'),
    ).toBeOnTheScreen();
  });

  test('plays without a tap', async () => {
    await renderImport(FLOW_FILE);
    expect(screen.getByRole('button', {name: 'Pause'})).toBeOnTheScreen();
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    'with unlimitedFlows %s the cap hint shows %i times',
    async (unlimitedFlows, expectedCount) => {
      await renderImport(FLOW_FILE, {
        services: createFakeServices({unlimitedFlows}),
      });
      expect(screen.queryAllByText(CAP_HINT)).toHaveLength(expectedCount);
    },
  );

  test('going back imports nothing', async () => {
    const {countFlows} = await renderImport(FLOW_FILE);
    await pressControl('Back');
    expect(await countFlows()).toBe(0);
  });

  test('a double tap imports once', async () => {
    const {countFlows} = await renderImport(FLOW_FILE);
    const button = screen.getByRole('button', {name: 'Import'});
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();
    expect(await countFlows()).toBe(1);
  });

  test('a failed write imports on retry', async () => {
    const {services, countFlows} = await renderImport(FLOW_FILE);
    jest
      .spyOn(services.repositories, 'saveBatch')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await pressControl('Import');
    await pressControl('Try again');
    expect(await countFlows()).toBe(1);
  });
});

describe('after an import', () => {
  test.each([
    [['Home', 'Board'], ['Home']],
    [['Tutorial'], ['Tutorial']],
    [
      ['Home', 'Import'],
      ['Home', 'Import'],
    ],
  ])('the covered routes %j become %j', async (coveredNames, expectedNames) => {
    const {navigation, listRouteNames} = await renderImport(FLOW_FILE);
    const routes = [...coveredNames, 'Import'].map(name => ({
      name,
      params: {file: FLOW_FILE},
    }));
    act(() => navigation.reset({routes}));
    await advanceTime();
    await pressControl('Import');
    expect(listRouteNames()).toEqual(expectedNames);
  });

  test('a file that arrived during the write stays open', async () => {
    const {navigation} = await renderImport(FLOW_FILE);
    fireEvent.press(screen.getByRole('button', {name: 'Import'}));
    act(() =>
      navigation.dispatch(StackActions.push('Import', {file: NOTE_FILE})),
    );
    await advanceTime();
    expect(screen.getByText('Thursday practice')).toBeOnTheScreen();
  });
});

describe('a note file', () => {
  test('shows its entry count and total minutes', async () => {
    await renderImport(NOTE_FILE);
    expect(screen.getByText('Note · 3 entries · 30 min')).toBeOnTheScreen();
  });

  test('tapping an entry selects it', async () => {
    await renderImport(NOTE_FILE);
    await pressControl(/Paralela, right wing/, 'radio');
    expect(screen.getByRole('radio', {checked: true})).toHaveTextContent(
      /Paralela, right wing/,
    );
  });

  test('has no court if it has no flows', async () => {
    await renderImport(
      buildIncomingFile(
        serializeNoteFile(buildNote({entries: [buildEntry()]}), []),
      ),
    );
    expect(screen.getByText('Test note')).toBeOnTheScreen();
    expect(screen.queryByTestId('flow-player')).toBeNull();
  });
});

describe('a rejected file', () => {
  test.each([
    ["It couldn't be read. Download it again.", {status: 'unreadable'}],
    ["It's too big to be a Paralela file.", {status: 'tooLarge'}],
    [
      "It isn't a Paralela flow, note or backup.",
      buildIncomingFile('Meet at six'),
    ],
    [
      "It's damaged or incomplete.",
      buildIncomingFile(FLOW_FILE.text.slice(0, 500)),
    ],
  ])('shows the cause "%s"', async (expectedCause, file) => {
    await renderImport(file);
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  test('is replaced by the next picked file', async () => {
    const {services, navigation} = await renderImport({status: 'unreadable'});
    jest.spyOn(services.incomingFiles, 'pickFile').mockResolvedValue(FLOW_FILE);
    await pressControl('Choose another file');
    expect(navigation.getRootState().routes).toMatchObject([
      {name: 'Home'},
      {params: {file: FLOW_FILE}},
    ]);
  });
});

describe('a backup', () => {
  test('shows what would be added and updated', async () => {
    await renderImport(BACKUP_FILE, {
      library: {flows: [{...library.flows[0], updatedAt: 1}]},
    });
    expect(screen.getByText('1 to add\n1 to update')).toBeOnTheScreen();
  });

  test('says how many flows are over the cap', async () => {
    await renderImport(BACKUP_FILE, {library: {flows: buildOwnFlows(10)}});
    expect(
      screen.getByText(/^1 flow is over your 10 free flows/),
    ).toBeOnTheScreen();
  });

  test('offers Done when nothing would change', async () => {
    await renderImport(BACKUP_FILE, {library});
    expect(screen.getByRole('button', {name: 'Done'})).toBeOnTheScreen();
  });

  test('names an unreadable flow that it will not replace', async () => {
    const {services, database} = await openSqliteApp(library);
    corruptFlow(database, 'play');
    await renderImport(BACKUP_FILE, {services});
    expect(
      screen.getByText(/^1 item is damaged.*Paralela, right wing/),
    ).toBeOnTheScreen();
  });

  test('a failed read shows the preview on retry', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.repositories.flows, 'list')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderImport(BACKUP_FILE, {services});
    await pressControl('Try again');
    expect(screen.getByText('2 flows')).toBeOnTheScreen();
  });
});
