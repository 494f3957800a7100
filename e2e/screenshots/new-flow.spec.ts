import {getVisibleText, openApp, tapButton, tapRadio} from 'e2e/support/app';
import {buildFlow} from 'test/builders';
import {test} from './test';

test('New flow', async ({page, t, captureScreen}) => {
  await openApp(page, {flows: [buildFlow()]});
  await tapButton(page, t('home.newFlow'));
  await captureScreen('new-flow-tactics');
  await tapRadio(page, t('flow.setPlays.corner'));
  await captureScreen('new-flow-corner');
  await getVisibleText(page, t('flow.kinds.practice')).tap();
  await captureScreen('new-flow-practice');
});
