import {serializeBackupFile} from 'src/domain/backup/serializeBackupFile';
import {
  EMPTY_LIBRARY,
  LIBRARY_TIMESTAMP,
  buildLibrary,
  buildOwnFlows,
} from 'test/libraryBuilders';
import {
  getButton,
  getVisibleText,
  openApp,
  readStoredFlows,
  tapButton,
} from './support/app';
import {pickFile, receiveFiles} from './support/incomingFiles';
import {expect, test} from './support/test';

test('a backup made in Settings restores a deleted flow', async ({page}) => {
  const library = buildLibrary();
  await openApp(page, library);
  await tapButton(page, 'Settings');
  const download = page.waitForEvent('download');
  await tapButton(page, /^Back up library/);
  const backupPath = await (await download).path();
  await page.evaluate(() =>
    window.preview.services.repositories.flows.delete('play'),
  );

  await pickFile(getButton(page, /^Restore from a backup/), backupPath);
  await expect(getVisibleText(page, '1 to add')).toBeVisible();
  await tapButton(page, 'Restore');

  await expect(getVisibleText(page, 'Paralela, right wing')).toBeVisible();
  expect(await readStoredFlows(page)).toEqual(library.flows);
});

test('a free user restores 12 flows, and the two past the cap are received', async ({
  page,
}) => {
  await openApp(page);
  await receiveFiles(
    page,
    serializeBackupFile(
      {...EMPTY_LIBRARY, flows: buildOwnFlows(12)},
      LIBRARY_TIMESTAMP,
    ),
  );
  await tapButton(page, 'Restore');

  await expect(getVisibleText(page, '10/10 flows')).toBeVisible();
  const flows = await readStoredFlows(page);
  expect(flows.filter(flow => flow.received)).toMatchObject([
    {title: 'Play 11'},
    {title: 'Play 12'},
  ]);
});
