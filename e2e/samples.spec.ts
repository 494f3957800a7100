import {
  getButton,
  getVisibleText,
  openApp,
  readStoredFlows,
  tapButton,
} from 'e2e/support/app';
import {getActionCards, getPieceView, playToEnd} from 'e2e/support/board';
import {getCenter} from 'e2e/support/touch';
import {expect, test} from './support/test';

test("a drill goes from Home's empty state through its preview to the Board", async ({
  page,
}) => {
  await openApp(page);
  await tapButton(page, 'Browse drill samples');
  await getVisibleText(page, '4v2 keep-away').tap();
  const ball = getPieceView(page, 'ball');
  const firstBallCenter = await getCenter(ball);
  await expect.poll(() => getCenter(ball)).not.toEqual(firstBallCenter);
  expect(await readStoredFlows(page)).toEqual([]);

  await tapButton(page, 'Use this drill');
  await expect(getActionCards(page).filter({hasText: 'Win ball'})).toHaveCount(
    1,
  );
  await playToEnd(page);

  await tapButton(page, 'Back');
  await expect(getVisibleText(page, '4v2 keep-away')).toBeVisible();
  await expect(getVisibleText(page, '1/10 flows')).toBeVisible();
});

test('a play goes from New flow to the Board once, even after a double tap', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'New flow').first().tap();
  await getVisibleText(page, 'Start from the playbook').tap();
  await getVisibleText(page, 'Kick-in with a block').tap();

  await getButton(page, 'Use this play').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(getActionCards(page)).toHaveText([
    /Run/,
    /Run/,
    /Block/,
    /Pass/,
    /Shot/,
  ]);

  await tapButton(page, 'Back');
  await expect(getVisibleText(page, '1/10 flows')).toBeVisible();
  await expect
    .poll(() => readStoredFlows(page))
    .toMatchObject([
      {
        title: 'Kick-in with a block',
        annotations: [{text: 'Wait for the block, then play the ball'}],
      },
    ]);
});

test('the list keeps its scroll position behind a preview', async ({page}) => {
  await openApp(page);
  await tapButton(page, 'Browse drill samples');
  await getVisibleText(page, 'Four-goal game').tap();
  await getButton(page, 'Use this drill').waitFor();
  await tapButton(page, 'Back');
  await expect(getButton(page, /Four-goal game/)).toBeInViewport();
});
