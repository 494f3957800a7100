import type {Locator, Page} from '@playwright/test';
import {
  getButton,
  getVisibleText,
  openApp,
  readStoredFlows,
  tapButton,
  tapRadio,
} from 'e2e/support/app';
import {getCenter} from 'e2e/support/touch';
import {buildEntry, buildFlow, buildNote} from 'test/builders';
import {expect, test} from './support/test';

function getCardTitles(page: Page): Locator {
  return page.getByTestId('item-title');
}

async function chooseMenuItem(
  page: Page,
  cardTitle: string,
  menuTitle: string,
): Promise<void> {
  await tapButton(page, `Options for ${cardTitle}`);
  await tapButton(page, menuTitle);
}

/** Holds a finger on a card until its menu opens. */
async function longPressCard(page: Page, title: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [await getCenter(getVisibleText(page, title))],
  });
  await getButton(page, 'Duplicate').waitFor();
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

test('acceptance 2: with 10 flows, "+" opens the upgrade sheet and creates no flow', async ({
  page,
}) => {
  await openApp(page, {flows: Array.from({length: 10}, () => buildFlow())});
  await expect(getVisibleText(page, '10/10 flows')).toBeVisible();

  await tapButton(page, 'New flow');

  await expect(getVisibleText(page, 'Your playbook is full')).toBeVisible();
  await expect(getButton(page, 'Open the board')).toHaveCount(0);
  expect(await readStoredFlows(page)).toHaveLength(10);
});

test('a coach organises a library, and it survives a reload', async ({
  page,
}) => {
  const dialog = page.getByRole('alertdialog');
  await openApp(page, {
    flows: ['Rondo', 'Pivô', 'Corner'].map((title, index) =>
      buildFlow({id: title, title, updatedAt: index}),
    ),
    notes: [
      buildNote({title: 'Monday', entries: [buildEntry({flowId: 'Corner'})]}),
    ],
  });

  await test.step('pin by long press', async () => {
    await longPressCard(page, 'Rondo');
    await tapButton(page, 'Pin to top');
    await expect(getCardTitles(page)).toHaveText(['Rondo', 'Corner', 'Pivô']);
  });

  await test.step('tag, then filter by the tag', async () => {
    await chooseMenuItem(page, 'Pivô', 'Tags');
    await page.getByRole('textbox', {name: 'New tag'}).fill('attack, cup');
    await tapButton(page, 'Save');
    await tapButton(page, 'cup');
    await expect(getCardTitles(page)).toHaveText(['Pivô']);
    await tapButton(page, 'cup');
  });

  await test.step('search', async () => {
    await page.getByLabel('Search flows').pressSequentially('PIVO');
    await expect(getCardTitles(page)).toHaveText(['Pivô']);
    await tapButton(page, 'Clear search');
  });

  await test.step('move to a new folder, then duplicate there', async () => {
    await chooseMenuItem(page, 'Corner', 'Move to folder');
    await tapButton(page, 'New folder');
    await page.getByRole('textbox', {name: 'Name'}).fill('Set plays');
    await tapButton(page, 'Save');
    await tapButton(page, 'Folder: All folders');
    await tapRadio(page, 'Set plays');
    await chooseMenuItem(page, 'Corner', 'Duplicate');
    await expect(getCardTitles(page)).toHaveText(['Corner (copy)', 'Corner']);
  });

  await test.step('delete a flow that a note uses', async () => {
    await chooseMenuItem(page, 'Corner', 'Delete');
    await expect(dialog).toContainText('Monday');
    await tapButton(dialog, 'Delete');
    await expect(getCardTitles(page)).toHaveText(['Corner (copy)']);
  });

  await test.step('delete the selected folder', async () => {
    await tapButton(page, 'Folder: Set plays');
    await tapButton(page, 'Delete Set plays');
    await tapButton(dialog, 'Delete');
    await expect(getCardTitles(page)).toHaveCount(3);
  });

  await page.reload();
  await expect(getCardTitles(page)).toHaveText([
    'Rondo',
    'Corner (copy)',
    'Pivô',
  ]);
  await expect(getButton(page, 'attack')).toBeVisible();
});

test('scrolling reaches the last of 70 flows while few cards are mounted', async ({
  page,
}) => {
  await openApp(page, {
    preferences: {unlimitedFlows: true},
    flows: Array.from({length: 70}, (_, index) =>
      buildFlow({title: `Play ${index}`, updatedAt: index}),
    ),
  });
  await getVisibleText(page, 'Play 69').waitFor();

  await expect(async () => {
    await page.getByTestId('item-grid').evaluate(grid => grid.scrollBy(0, 600));
    expect(await getVisibleText(page, 'Play 0').count()).toBe(1);
  }).toPass({intervals: [100]});

  expect(await getCardTitles(page).count()).toBeLessThan(35);
});
