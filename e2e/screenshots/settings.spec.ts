import type {Page} from '@playwright/test';
import {getVisibleText, openApp, setSwitch, tapButton} from 'e2e/support/app';
import {tapTab} from 'e2e/support/board';
import {APP_VERSION} from 'src/appInfo';
import {createCustomFormation} from 'src/domain/presets/customFormations';
import {getPresetFormation} from 'src/domain/presets/formations';
import {buildParalela} from 'test/builders';
import {test} from './test';

const SQUAD_LIST =
  '1 Marta\n4 Diego\n5 Maximiliano Ferreira\n7 Ken\n9 Leo\n10 Bruno\n88 Yuki';

function buildFlows(count: number) {
  return Array.from({length: count}, () => buildParalela());
}

/** A sheet focuses its field once it has finished opening. */
function fillFocusedField(page: Page, text: string) {
  return page.getByTestId('sheet').locator(':focus').fill(text);
}

test('Settings', async ({page, t, captureScreen}) => {
  await openApp(page);
  await tapButton(page, t('home.settings'));
  await captureScreen('settings');
  await getVisibleText(
    page,
    t('settings.version', {version: APP_VERSION}),
  ).scrollIntoViewIfNeeded();
  await captureScreen('settings-end');
  await getVisibleText(page, t('team.formations.title')).tap();
  await captureScreen('formations-empty');
});

test('Store', async ({page, t, captureScreen}) => {
  await openApp(page, {flows: buildFlows(7)});
  await setSwitch(page, 'billing', 'no network');
  await tapButton(page, t('home.settings'));
  await getVisibleText(page, t('purchases.store.title')).tap();
  await captureScreen('store-offline');
  await setSwitch(page, 'billing', 'pending');
  await tapButton(page, t('common.retry'));
  await captureScreen('store');
  await tapButton(page, t('purchases.unlockFor', {price: '$5.99'}));
  await captureScreen('store-pending');
  await setSwitch(page, 'billing', 'succeeds');
  await captureScreen('store-owned');
});

test('Upgrade sheet', async ({page, t, captureScreen}) => {
  await openApp(page, {flows: buildFlows(10)});
  await page.getByTestId('ad-banner').waitFor();
  await captureScreen('upgrade-banner');
  await tapButton(page, t('home.newFlow'));
  await captureScreen('upgrade-flow-limit');
  await setSwitch(page, 'billing', 'unavailable');
  await page.reload();
  await page.getByTestId('ad-banner').tap();
  await captureScreen('upgrade-ads-unavailable');
});

test('Team', async ({page, t, captureScreen}) => {
  const sheet = page.getByTestId('sheet');
  await openApp(page);
  await tapButton(page, t('home.team'));
  await captureScreen('team-empty');
  await getVisibleText(page, t('team.unnamed')).tap();
  await fillFocusedField(page, 'Riverside Futsal Club Under 18');
  await tapButton(page, t('common.save'));
  await sheet.waitFor({state: 'detached'});
  await tapButton(page, t('team.squad.title'));
  await fillFocusedField(page, SQUAD_LIST);
  await captureScreen('team-squad-list');
  await tapButton(page, t('team.squad.submit'));
  await sheet.waitFor({state: 'detached'});
  await page.reload();
  await tapButton(page, t('home.team'));
  await captureScreen('team');
  await tapButton(page, t('team.addMember'));
  await fillFocusedField(page, '5');
  await tapButton(sheet, t('team.add'));
  await captureScreen('team-member-errors');
  await tapButton(page, t('common.cancel'));
  await tapButton(page, t('team.deleteLabel', {number: 7, name: 'Ken'}));
  await captureScreen('team-delete');
});

test('Custom formations', async ({page, t, captureScreen}) => {
  const flow = buildParalela();
  await openApp(page, {
    flows: [flow],
    formations: [
      createCustomFormation('Wide box', getPresetFormation('2-2').positions),
      createCustomFormation(
        'Building up against a press',
        getPresetFormation('goalClearance').positions,
      ),
    ],
  });
  await getVisibleText(page, flow.title).tap();
  await tapTab(page, t('board.modes.setup'));
  await tapButton(page, t('board.setup.saveFormation'));
  await captureScreen('formations');
  await tapButton(page, t('team.formations.save'));
  await captureScreen('formations-name');
});
