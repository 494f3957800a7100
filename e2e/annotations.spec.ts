import {readStoredFlows, tapButton, tapRadio} from 'e2e/support/app';
import {
  getActionCards,
  openBoard,
  openFlow,
  tapCourt,
  tapTab,
  tracePath,
} from 'e2e/support/board';
import {dragSlider} from 'e2e/support/touch';
import {buildFlow, buildPassSteps} from 'test/builders';
import {expect, test} from './support/test';

test('acceptance 12: an annotation shows on its own action, and its new colour persists', async ({
  page,
}) => {
  await openBoard(page, buildFlow({defenceMode: 'none'}, buildPassSteps(5)));
  const scrubber = page.getByRole('slider', {name: 'Timeline'});
  const arrow = page.getByTestId('annotation-arrow');
  await getActionCards(page).nth(2).tap();
  await tapTab(page, 'Annotate');
  await tapButton(page, 'Arrow');
  await tracePath(page, [3, 10], [6, 4]);

  await dragSlider(page, scrubber, 1);
  await expect(getActionCards(page).nth(4)).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(arrow).toHaveCount(0);
  await dragSlider(page, scrubber, 0.55);
  await expect(getActionCards(page).nth(2)).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(arrow).toBeVisible();

  await tapCourt(page, [4.5, 7]);
  await tapRadio(page, 'Pink');
  await tapButton(page, 'Back');
  await expect
    .poll(async () => (await readStoredFlows(page))[0].annotations[0].color)
    .toBe('#F472B6');
  await page.reload();
  await openFlow(page, 'Test play');
  await getActionCards(page).nth(2).tap();
  await expect(arrow).toHaveAttribute('stroke', '#F472B6');
});

test('a distance is drawn in metres, then resized, moved and deleted', async ({
  page,
}) => {
  await openBoard(page, buildFlow());
  const distance = page.getByTestId('annotation-distance');
  await tapTab(page, 'Annotate');
  await tapButton(page, 'Distance');
  await tracePath(page, [3, 10], [8, 10]);
  await expect(distance).toHaveText('5.0 m');

  await tapCourt(page, [5, 10]);
  await page.getByTestId('resize-handle').waitFor();
  await tracePath(page, [8.5, 10.5], [11.5, 11]);
  await expect(distance).toHaveText('10.0 m');

  await tracePath(page, [5, 10], [9, 14]);
  await expect
    .poll(
      async () => (await readStoredFlows(page))[0].annotations[0].points[0].y,
    )
    .toBeCloseTo(0.35);
  await tapButton(page, 'Delete annotation');
  await expect(distance).toHaveCount(0);
});

test('text is added, then selected from Actions mode and edited', async ({
  page,
}) => {
  await openBoard(page, buildFlow());
  await tapTab(page, 'Annotate');
  await tapButton(page, 'Text');
  await tapCourt(page, [4, 5]);
  await page.getByRole('textbox').fill('Far post');
  await tapButton(page, 'Save');

  await tapTab(page, 'Actions');
  await tapCourt(page, [4, 5]);
  await tapButton(page, 'Edit text');
  await page.getByRole('textbox').fill('<b>Near</b> post 🥅');
  await tapButton(page, 'Save');
  await expect(page.getByTestId('annotation-text')).toHaveText(
    '<b>Near</b> post 🥅',
  );
});
