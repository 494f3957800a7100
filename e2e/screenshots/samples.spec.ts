import {getVisibleText, openApp, tapButton, tapRadio} from 'e2e/support/app';
import {buildFlow} from 'test/builders';
import {test} from './test';

test.beforeEach(async ({page, t}) => {
  await openApp(page, {flows: [buildFlow()]});
  await tapButton(page, t('home.newFlow'));
  await getVisibleText(page, t('newFlow.samples.tactics.title')).tap();
});

test('Playbook', async ({page, t, captureScreen}) => {
  await captureScreen('samples-playbook');
  await getVisibleText(page, t('samples.items.goalClearance.title')).tap();
  await captureScreen('samples-play-preview');
});

test('Sample drills', async ({page, t, captureScreen}) => {
  await tapRadio(page, t('samples.tabs.practice'));
  await captureScreen('samples-drills');
  await getVisibleText(page, t('samples.items.threeColorRondo.title')).tap();
  await captureScreen('samples-drill-preview');
});
