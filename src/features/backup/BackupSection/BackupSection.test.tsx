import {fireEvent, screen} from '@testing-library/react-native';
import {Screen} from 'src/components/Screen';
import {flowDrafted} from 'src/data/redux/drafts/draftsSlice';
import {buildFlow} from 'test/builders';
import {parseValidText} from 'test/files';
import {advanceTime, pressControl, renderScene} from 'test/jest/renderScene';
import {corruptFlow, openSqliteApp} from 'test/jest/sqliteDriver';
import {buildLibrary} from 'test/libraryBuilders';
import {BackupSection} from '.';

const library = buildLibrary();

function BackupScene() {
  return (
    <Screen>
      <BackupSection />
    </Screen>
  );
}

async function renderSection(options) {
  const scene = await renderScene('Settings', BackupScene, options);
  const shareFiles = jest.spyOn(scene.services.fileSharing, 'shareFiles');
  const listSharedBackups = () =>
    shareFiles.mock.calls.map(([[path]]) =>
      parseValidText(scene.services.files.get(path)),
    );
  return {...scene, listSharedBackups};
}

async function pressTwice(name) {
  const row = screen.getByRole('button', {name});
  fireEvent.press(row);
  fireEvent.press(row);
  await advanceTime();
}

describe('backing up', () => {
  test('shares the whole library', async () => {
    const {listSharedBackups} = await renderSection({library});
    await pressControl(/Back up library/);
    expect(listSharedBackups()).toMatchObject([library]);
  });

  test('includes a draft that could not be saved', async () => {
    const {services, store, listSharedBackups} = await renderSection();
    jest
      .spyOn(services.repositories, 'saveBatch')
      .mockRejectedValue(new Error('disk I/O error'));
    const flow = buildFlow();
    store.dispatch(flowDrafted(flow));
    await pressControl(/Back up library/);
    expect(listSharedBackups()).toMatchObject([{flows: [flow]}]);
  });

  test('a double tap shares one file', async () => {
    const {listSharedBackups} = await renderSection({library});
    await pressTwice(/Back up library/);
    expect(listSharedBackups()).toHaveLength(1);
  });

  test('an empty library says that there is nothing to back up', async () => {
    await renderSection();
    await pressControl(/Back up library/);
    expect(screen.getByText(/^Nothing to back up yet/)).toBeOnTheScreen();
  });

  test('the row shows progress during the write', async () => {
    const {services} = await renderSection({library});
    jest
      .spyOn(services.fileSharing, 'writeFile')
      .mockReturnValue(new Promise(() => {}));
    await pressControl(/Back up library/);
    expect(screen.getByText('Making your backup…')).toBeOnTheScreen();
  });

  test('a failed write shares the file on retry', async () => {
    const {services, listSharedBackups} = await renderSection({library});
    jest
      .spyOn(services.fileSharing, 'writeFile')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await pressControl(/Back up library/);
    await pressControl('Try again');
    expect(listSharedBackups()).toHaveLength(1);
  });
});

describe('backing up with an unreadable flow', () => {
  async function startBackup() {
    const {services, database} = await openSqliteApp(library);
    corruptFlow(database, 'play');
    const section = await renderSection({services});
    await pressControl(/Back up library/);
    await advanceTime(300);
    return section;
  }

  test('names the flow before anything is shared', async () => {
    const {listSharedBackups} = await startBackup();
    expect(screen.getByText('• Paralela, right wing')).toBeOnTheScreen();
    expect(listSharedBackups()).toEqual([]);
  });

  test('shares the other items once confirmed', async () => {
    const {listSharedBackups} = await startBackup();
    await pressControl('Back up the rest');
    expect(listSharedBackups()).toMatchObject([
      {flows: [{id: 'drill'}], notes: [{id: 'plan'}]},
    ]);
  });
});

describe('picking a file', () => {
  test('cancelling stays in the scene', async () => {
    const {navigation} = await renderSection();
    await pressControl(/Open a flow or note file/);
    expect(navigation.getCurrentRoute().name).toBe('Settings');
  });

  test('a double tap opens one picker', async () => {
    const {services} = await renderSection();
    const pickFile = jest.spyOn(services.incomingFiles, 'pickFile');
    await pressTwice(/Restore from a backup/);
    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  test('a picker failure is shown', async () => {
    const {services} = await renderSection();
    jest
      .spyOn(services.incomingFiles, 'pickFile')
      .mockRejectedValue(new Error('no activity'));
    await pressControl(/Restore from a backup/);
    expect(screen.getByText(/^Couldn't open your files/)).toBeOnTheScreen();
  });
});
