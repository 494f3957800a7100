import type {Page} from '@playwright/test';
import {
  getButton,
  getVisibleText,
  openApp,
  readStoredFlows,
  seedStoreAccount,
  setSwitch,
  tapButton,
} from 'e2e/support/app';
import {buildFlow} from 'test/builders';
import {expect, test} from './support/test';

const FULL_LIBRARY = {flows: Array.from({length: 10}, () => buildFlow())};
const SHEET_TITLE = 'Your playbook is full';
const UNLOCK = 'Unlock for $5.99';

async function openStore(page: Page) {
  await tapButton(page, 'Settings');
  await tapButton(page, /^Store/);
}

test('acceptance 11: buying "remove ads" hides the banner and keeps the cap', async ({
  page,
}) => {
  await openApp(page, FULL_LIBRARY);
  await page.getByTestId('ad-banner').tap();
  await tapButton(page, 'Remove ads for $1.99');
  await expect(page.getByTestId('sheet')).toHaveCount(0);
  await expect(page.getByTestId('ad-banner')).toHaveCount(0);

  await page.reload();
  await expect(getVisibleText(page, '10/10 flows')).toBeVisible();
  await expect(page.getByTestId('ad-slot')).toHaveCount(0);
  await tapButton(page, 'New flow');
  await expect(getVisibleText(page, SHEET_TITLE)).toBeVisible();
  expect(await readStoredFlows(page)).toHaveLength(10);
});

test('buying unlimited flows at the cap allows an eleventh flow', async ({
  page,
}) => {
  await openApp(page, FULL_LIBRARY);
  await tapButton(page, 'New flow');
  await tapButton(page, UNLOCK);
  await expect(page.getByTestId('sheet')).toHaveCount(0);
  await tapButton(page, 'New flow');
  await tapButton(page, 'Open the board');
  await expect.poll(() => readStoredFlows(page)).toHaveLength(11);
});

test('a purchase without network succeeds on retry', async ({page}) => {
  await openApp(page);
  await openStore(page);
  await getButton(page, UNLOCK).waitFor();
  await setSwitch(page, 'billing', 'no network');
  await tapButton(page, UNLOCK);
  await expect(getVisibleText(page, /Can't reach the store/)).toBeVisible();
  await expect(getVisibleText(page, 'Owned')).toHaveCount(0);

  await setSwitch(page, 'billing', 'succeeds');
  await tapButton(page, 'Try again');
  await expect(getVisibleText(page, 'Owned')).toHaveCount(2);
});

test('a purchase stays owned after a restart without network', async ({
  page,
}) => {
  await openApp(page);
  await openStore(page);
  await tapButton(page, UNLOCK);
  await getVisibleText(page, /Unlimited flows unlocked/).waitFor();
  await setSwitch(page, 'billing', 'no network');
  await page.reload();
  await openStore(page);
  await expect(getVisibleText(page, 'Owned')).toHaveCount(2);
});

test('restoring unlocks a purchase from another device', async ({page}) => {
  await openApp(page, FULL_LIBRARY);
  await seedStoreAccount(page, ['unlimited_flows']);
  // The app starts offline, because the launch query would otherwise restore the purchase.
  await setSwitch(page, 'billing', 'no network');
  await page.reload();
  await tapButton(page, 'New flow');
  await getVisibleText(page, SHEET_TITLE).waitFor();
  await setSwitch(page, 'billing', 'succeeds');
  await tapButton(page, 'Restore purchases');
  await expect(
    getVisibleText(page, 'Your purchases are restored'),
  ).toBeVisible();
  await expect(getVisibleText(page, '10/10 flows')).toHaveCount(0);
});

test('a pending purchase unlocks when it is approved', async ({page}) => {
  await openApp(page);
  await openStore(page);
  await setSwitch(page, 'billing', 'pending');
  await tapButton(page, UNLOCK);
  await expect(getVisibleText(page, 'Waiting for approval')).toBeVisible();
  await setSwitch(page, 'billing', 'succeeds');
  await expect(getVisibleText(page, 'Owned')).toHaveCount(2);
});

test('a refund brings back the cap and keeps every flow', async ({page}) => {
  await openApp(page, {
    flows: [...FULL_LIBRARY.flows, buildFlow()],
    preferences: {unlimitedFlows: true},
  });
  await getButton(page, 'New flow').waitFor();
  await expect(page.getByTestId('ad-slot')).toHaveCount(0);
  await setSwitch(page, 'billing', 'refunded');
  await tapButton(page, 'New flow');
  await expect(getVisibleText(page, SHEET_TITLE)).toBeVisible();
  expect(await readStoredFlows(page)).toHaveLength(11);
});
