import type {FrameLocator, Page} from '@playwright/test';
import {getButton} from 'e2e/support/app';
import {getCenter} from 'e2e/support/touch';
import {getDistance} from 'src/domain/geometry/point';
import {expect, test} from './support/test';

const APP_START_TIMEOUT_MS = 90_000;

test.use({
  viewport: {width: 1280, height: 800},
  hasTouch: false,
  isMobile: false,
});

async function openPreview(page: Page): Promise<FrameLocator> {
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await app
    .getByRole('button')
    .first()
    .waitFor({timeout: APP_START_TIMEOUT_MS});
  return app;
}

async function openSampleFlow(
  page: Page,
  title: string,
): Promise<FrameLocator> {
  const app = await openPreview(page);
  await getButton(page, 'Load the sample library').click();
  await app
    .getByText(title, {exact: true})
    .click({timeout: APP_START_TIMEOUT_MS});
  await app.getByRole('button', {name: /^Court view/}).waitFor();
  return app;
}

test('Rotate and Tablet size resize the app and keep it inside the window', async ({
  page,
}) => {
  const app = await openPreview(page);
  for (const [buttonName, expectedSize] of [
    ['Rotate', [844, 390]],
    ['Tablet size', [1024, 768]],
    ['Rotate', [768, 1024]],
    ['Phone size', [390, 844]],
  ] as const) {
    await getButton(page, buttonName).click();
    await expect
      .poll(() => app.locator('body').evaluate(() => [innerWidth, innerHeight]))
      .toEqual(expectedSize);
    await expect(page.locator('.device')).toBeInViewport({ratio: 1});
  }
});

test("the sample library shows the team's names on a play", async ({page}) => {
  const app = await openSampleFlow(page, 'Corner volley');
  await expect(app.getByTestId('court').getByText('7 Ken')).toBeVisible();
});

test('a mouse drags a piece on the scaled Board', async ({page}) => {
  const app = await openSampleFlow(page, '4v2 keep-away');
  await app.getByRole('tab', {name: 'Set up'}).click();
  const marker = app.getByTestId('piece-marker-1');
  const start = await getCenter(marker);
  const end = {x: start.x - 20, y: start.y + 30};
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, {steps: 6});
  await page.mouse.up();
  await expect
    .poll(async () => getDistance(await getCenter(marker), end))
    .toBeLessThan(2);
});

test('a mouse wheel scrolls the horizontal action list', async ({page}) => {
  const app = await openSampleFlow(page, '4v2 keep-away');
  const list = app.getByTestId('action-list');
  await list.hover();
  await page.mouse.wheel(0, 3000);
  await expect(list.getByRole('button').last()).toBeInViewport({ratio: 0.99});
  await page.mouse.wheel(0, -3000);
  await expect(list.getByRole('button').first()).toBeInViewport();
});

test('the panel reports a sample library that could not be stored', async ({
  page,
}) => {
  await openPreview(page);
  await page.getByLabel('Database').selectOption('write fails');
  await getButton(page, 'Load the sample library').click();
  await expect(page.getByRole('alert')).toContainText('write fails');
});

test('a second tab waits with a message until the first one closes', async ({
  page,
  context,
}) => {
  const firstPage = await context.newPage();
  await openPreview(firstPage);
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await expect(app.getByText(/open in another tab/)).toBeVisible({
    timeout: APP_START_TIMEOUT_MS,
  });
  await firstPage.close();
  await expect(app.getByRole('button', {name: 'Skip'})).toBeVisible();
});
