import type {Locator, Page} from '@playwright/test';
import {UNFILTERED_QUERY} from 'src/domain/library/query';
import {buildEntry, buildNote} from 'test/builders';
import {buildPracticeFlows, buildPracticeNote} from 'test/noteBuilders';
import {
  getButton,
  getVisibleText,
  openApp,
  tapButton,
  tapRadio,
} from './support/app';
import {expect, test} from './support/test';
import {getCenter} from './support/touch';

const DRAGGED_BORDER_COLOR = 'rgb(201, 29, 36)';
const DRAG_STEP_COUNT = 20;

async function openNote(page: Page, title: string): Promise<void> {
  await tapRadio(page, 'Notes');
  await getVisibleText(page, title).tap();
}

async function openPracticeNote(page: Page): Promise<void> {
  await openApp(page, {
    flows: buildPracticeFlows(),
    notes: [buildPracticeNote()],
  });
  await openNote(page, 'Thursday practice');
}

function readStoredMinutes(page: Page): Promise<number[]> {
  return page.evaluate(async query => {
    const {items} = await window.preview.services.repositories.notes.list(
      query,
      {offset: 0, limit: 1},
    );
    return items[0].entries.map(entry => entry.minutes);
  }, UNFILTERED_QUERY);
}

function getEntryRow(page: Page, title: string): Locator {
  return page.getByTestId('note-entry').filter({hasText: title});
}

/** Drags an entry by its handle to the page coordinate `targetY`. Returns a function that drops it. */
async function startEntryDrag(
  page: Page,
  title: string,
  targetY: number,
): Promise<() => Promise<void>> {
  const row = getEntryRow(page, title);
  const handle = row.getByTestId('drag-handle');
  await handle.tap({trial: true});
  const {x, y} = await getCenter(handle);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{x, y}],
  });
  // A touch that moves before the row is highlighted scrolls the list instead.
  await expect(row).toHaveCSS('border-top-color', DRAGGED_BORDER_COLOR);
  for (let stepIndex = 1; stepIndex <= DRAG_STEP_COUNT; stepIndex++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{x, y: y + ((targetY - y) * stepIndex) / DRAG_STEP_COUNT}],
    });
  }
  return async () => {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await session.detach();
  };
}

async function dragEntry(
  page: Page,
  title: string,
  targetTitle: string,
): Promise<void> {
  const {y} = await getCenter(
    getEntryRow(page, targetTitle).filter({visible: true}),
  );
  const dropEntry = await startEntryDrag(page, title, y);
  await dropEntry();
}

async function submitSheet(
  page: Page,
  buttonName: string | RegExp,
): Promise<void> {
  const sheet = page.getByTestId('sheet');
  await tapButton(sheet, buttonName);
  await sheet.waitFor({state: 'detached'});
}

async function addActivity(page: Page, name: RegExp): Promise<void> {
  await tapButton(page, 'Add activity');
  await submitSheet(page, name);
}

async function addFlows(page: Page, titles: string[]): Promise<void> {
  await tapButton(page, 'Add flow');
  for (const name of titles) {
    await page.getByRole('checkbox', {name}).tap();
  }
  await tapButton(page, `Add ${titles.length} flows`);
}

test('acceptance 9: entries of 10, 15 and 5 minutes total 30 and play in order', async ({
  page,
}) => {
  await openPracticeNote(page);
  await expect(page.getByLabel('30 min total')).toHaveText(/^30/);

  await tapButton(page, 'Play continuously');
  for (const {title, actions} of buildPracticeFlows()) {
    await expect(page.getByTestId('slide-title')).toHaveText(title);
    // The court draws an action's path once playback reaches it.
    await page
      .getByTestId('flow-player')
      .getByTestId(`path-${actions.length - 1}`)
      .waitFor({state: 'attached'});
  }
  await expect(getVisibleText(page, "That's the end")).toBeVisible();
});

test('dragging an entry reorders the plan', async ({page}) => {
  await openPracticeNote(page);
  await dragEntry(page, 'Rondo', 'Finishing');
  await expect(getButton(page, 'Rondo, 10 min')).toContainText('20–30 min');
  await expect.poll(() => readStoredMinutes(page)).toEqual([15, 5, 10]);
});

test('an entry can be dragged after a visit to the Board', async ({page}) => {
  await openPracticeNote(page);
  await tapButton(page, 'Paralela, 15 min');
  await tapButton(page, 'Open board');
  await getButton(page, 'Undo').waitFor();
  await tapButton(page, 'Back');
  await dragEntry(page, 'Finishing', 'Rondo');
  await expect.poll(() => readStoredMinutes(page)).toEqual([5, 10, 15]);
});

test('holding an entry at the bottom edge scrolls a long plan to its end', async ({
  page,
}) => {
  const entries = Array.from({length: 10}, (_, index) =>
    buildEntry({title: `Station ${index}`, minutes: index + 1}),
  );
  await openApp(page, {notes: [buildNote({entries})]});
  await openNote(page, 'Test note');
  const {y} = await getCenter(getButton(page, 'Play continuously'));
  const dropEntry = await startEntryDrag(page, 'Station 0', y);
  await expect(getButton(page, 'Add flow')).toBeInViewport({ratio: 1});
  await dropEntry();
  await expect
    .poll(() => readStoredMinutes(page))
    .toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10, 1]);
});

test('a coach plans 90 minutes in ten entries and presents them after a reload', async ({
  page,
}) => {
  test.slow();
  await openApp(page, {flows: buildPracticeFlows()});
  await tapRadio(page, 'Notes');
  await getButton(page, 'New note').first().tap();
  await page.getByTestId('note-details').tap();
  await page.getByRole('textbox', {name: 'Title'}).fill('Cup week');
  await submitSheet(page, 'Done');

  await addActivity(page, /Warm-up/);
  await addFlows(page, ['Rondo', 'Paralela', 'Finishing']);
  await addActivity(page, /Water break/);
  await addFlows(page, ['Paralela', 'Finishing']);
  await addActivity(page, /Team talk/);
  await addActivity(page, /Practice match/);
  await addActivity(page, /Cool-down/);
  await expect(getButton(page, 'Cool-down, 5 min')).toBeInViewport();

  await tapButton(page, 'Warm-up, 10 min');
  await page.getByRole('textbox', {name: 'Minutes'}).fill('８');
  await tapButton(page, 'Next entry');
  await tapButton(page, '15 min');
  await page
    .getByRole('textbox', {name: 'Description'})
    .pressSequentially('Two touches');
  await submitSheet(page, 'Done');
  await expect
    .poll(() => readStoredMinutes(page))
    .toEqual([8, 15, 10, 10, 2, 10, 10, 5, 15, 5]);
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, 'Cup week')).toBeVisible();

  await page.reload();
  await openNote(page, 'Cup week');
  await expect(page.getByLabel('90 min total')).toBeVisible();
  await tapButton(page, 'Rondo, 15 min');
  await tapButton(page, 'Play from here');
  await expect(page.getByTestId('slide-caption')).toHaveText(
    /Rondo.*2 of 10 · 15 min.*Two touches/,
  );
});
