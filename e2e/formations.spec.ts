import {
  getButton,
  getVisibleText,
  openApp,
  tapButton,
  tapRadio,
} from 'e2e/support/app';
import {
  getPiecePosition,
  openBoard,
  tapTab,
  tracePath,
} from 'e2e/support/board';
import {createCustomFormation} from 'src/domain/presets/customFormations';
import {getPresetFormation} from 'src/domain/presets/formations';
import {buildFlow} from 'test/builders';
import {expect, test} from './support/test';

test('a new flow starts from a saved formation', async ({page}) => {
  await openBoard(page, buildFlow());
  await tapTab(page, 'Set up');
  await tracePath(page, [2.5, 15], [3, 5]);
  await expect.poll(() => getPiecePosition(page, 'red-1')).toEqual([3, 5]);
  await tapButton(page, 'Save as a formation');
  await tapButton(page, 'Save these positions');
  await page.getByRole('textbox', {name: 'Name'}).fill('High left wing');
  await tapButton(page, 'Save');
  await getButton(page, 'Delete High left wing').waitFor();

  await page.reload();
  await tapButton(page, 'New flow');
  await tapRadio(page, 'High left wing');
  await tapButton(page, 'Open the board');
  await expect.poll(() => getPiecePosition(page, 'red-1')).toEqual([3, 5]);
});

test('a deleted formation is no longer offered in New Flow', async ({page}) => {
  await openApp(page, {
    formations: [
      createCustomFormation('Wide box', getPresetFormation('2-2').positions),
    ],
  });
  await tapButton(page, 'Settings');
  await tapButton(page, /^Custom formations/);
  await tapButton(page, 'Delete Wide box');
  await tapButton(page, 'Delete');
  await getVisibleText(page, 'No saved formations').waitFor();

  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await tapButton(page, 'New flow');
  await page.getByRole('radio', {name: '3-1'}).waitFor();
  await expect(page.getByRole('radio', {name: 'Wide box'})).toHaveCount(0);
});
