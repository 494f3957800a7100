import {
  getButton,
  getVisibleText,
  openApp,
  setSwitch,
  tapButton,
} from 'e2e/support/app';
import {receiveFiles} from 'e2e/support/incomingFiles';
import {serializeBackupFile} from 'src/domain/backup/serializeBackupFile';
import {
  serializeFlowFile,
  serializeNoteFile,
} from 'src/domain/share-file/serializeShareFile';
import {buildEntry, buildNote} from 'test/builders';
import {
  LIBRARY_TIMESTAMP,
  buildLibrary,
  buildOwnFlows,
} from 'test/libraryBuilders';
import {test} from './test';

const library = buildLibrary();
const [play] = library.flows;
const [note] = library.notes;

test('Import a flow', async ({page, t, captureScreen}) => {
  await openApp(page);
  await receiveFiles(page, serializeFlowFile(play));
  await getButton(page, t('importing.import')).waitFor();
  await captureScreen('import-flow');
  await setSwitch(page, 'database', 'write fails');
  await tapButton(page, t('importing.import'));
  await captureScreen('import-write-failed');
  await receiveFiles(page, 'Meet at the hall at six');
  await captureScreen('import-rejected');
});

test('Import a note', async ({page, captureScreen}) => {
  const longText = 'Switch play and attack the far post. '.repeat(20);
  const longFields = {title: longText.slice(0, 60), description: longText};
  const notes = {
    'import-note': note,
    'import-note-long': buildNote({
      ...longFields,
      entries: note.entries.map(entry => ({
        ...entry,
        ...longFields,
        minutes: 180,
      })),
    }),
    'import-note-no-flows': buildNote({
      title: 'Team rules',
      entries: [buildEntry({title: 'Press on a bad touch'}), buildEntry()],
    }),
  };
  await openApp(page);
  for (const [name, sharedNote] of Object.entries(notes)) {
    await receiveFiles(page, serializeNoteFile(sharedNote, library.flows));
    await getVisibleText(page, sharedNote.title).first().waitFor();
    await captureScreen(name);
  }
});

test('Restore', async ({page, t, captureScreen}) => {
  const editedPlay = {...play, updatedAt: LIBRARY_TIMESTAMP + 1};
  const largerLibrary = {
    ...library,
    flows: [editedPlay, library.flows[1], ...buildOwnFlows(12)],
    notes: [note, buildNote()],
  };
  await openApp(page, library);
  await receiveFiles(page, serializeBackupFile(library, LIBRARY_TIMESTAMP));
  await getButton(page, t('common.done')).waitFor();
  await captureScreen('restore-up-to-date');
  await receiveFiles(
    page,
    serializeBackupFile(largerLibrary, LIBRARY_TIMESTAMP),
  );
  await getButton(page, t('backup.preview.restore')).waitFor();
  await captureScreen('restore-preview');
  await setSwitch(page, 'database', 'write fails');
  await tapButton(page, t('backup.preview.restore'));
  await captureScreen('restore-write-failed');
});

test('Back up', async ({page, t, captureScreen}) => {
  await openApp(page, library);
  await tapButton(page, t('home.settings'));
  await page.evaluate(({id, title}) => {
    const {repositories, fileSharing} = window.preview.services;
    repositories.flows.list = async () => ({
      items: [],
      unreadableItems: [{id, title}],
    });
    fileSharing.writeFile = () =>
      new Promise((_, reject) =>
        window.addEventListener('rejectWrite', reject),
      );
  }, play);
  await getVisibleText(page, t('backup.backUp.title')).tap();
  await captureScreen('backup-unreadable');
  await tapButton(page, t('backup.unreadable.confirm'));
  await captureScreen('backup-pending');
  await page.evaluate(() => window.dispatchEvent(new Event('rejectWrite')));
  await captureScreen('backup-failed');
  await receiveFiles(page, serializeBackupFile(library, LIBRARY_TIMESTAMP));
  await getButton(page, t('backup.preview.restore')).waitFor();
  await captureScreen('restore-unreadable');
});
