import {getVisibleText, tapButton} from 'e2e/support/app';
import {tapCourt, tapPiece, tracePath} from 'e2e/support/board';
import {expect, test} from './support/test';

test('acceptance 1: completing the tutorial leaves one flow and "1/10"', async ({
  page,
}) => {
  await page.goto('/');
  await tapPiece(page, 'red-2');
  await tracePath(page, [10, 19], [8.5, 12], [5, 7]);
  await tapCourt(page, [9, -0.5]);
  await tapButton(page, 'Play');
  await tapButton(page, 'Finish');

  await expect(getVisibleText(page, 'My first play')).toHaveCount(1);
  await expect(getVisibleText(page, '1/10 flows')).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, '1/10 flows')).toBeVisible();
});
