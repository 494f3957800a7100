import {getButton, openApp, setSwitch, tapButton} from 'e2e/support/app';
import {exportMedia, openShareSheet, tapFormat} from 'e2e/support/shareSheet';
import {buildEntry, buildFlow, buildNote, buildParalela} from 'test/builders';
import {buildRandomFlow} from 'test/random';
import {test} from './test';

test('Share a flow', async ({page, t, captureScreen}) => {
  const flow = buildParalela();
  await openApp(page, {flows: [flow]});
  await openShareSheet(page, 'flow', flow.title, t);
  await captureScreen('share-flow');
  await setSwitch(page, 'encoder', 'fails');
  await tapFormat(page, 'video', t);
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('share-failed');
  await setSwitch(page, 'encoder', 'works');
  await exportMedia(page, 'video', t);
  await captureScreen('share-video-ready');
  await tapButton(page, t('sharing.saveToPhotos'));
  await captureScreen('share-saved');
});

test('Share a flow with no actions', async ({page, t, captureScreen}) => {
  const flow = buildFlow();
  await openApp(page, {flows: [flow]});
  await openShareSheet(page, 'flow', flow.title, t);
  await captureScreen('share-no-actions');
  await setSwitch(page, 'photos', 'denied');
  await exportMedia(page, 'stepSheet', t);
  await captureScreen('share-photos-denied');
});

test('Share progress', async ({page, t, captureScreen}) => {
  const flow = buildRandomFlow(1, 50);
  await openApp(page, {flows: [flow]});
  await openShareSheet(page, 'flow', flow.title, t);
  await captureScreen('share-50-actions');
  await tapFormat(page, 'video', t);
  await page.getByRole('progressbar', {name: /\d\d/}).waitFor();
  await captureScreen('share-progress');
});

test('Share a flow that needs fixing', async ({page, t, captureScreen}) => {
  const flow = buildParalela({
    title: 'Paralela on the right wing against a high press, second half',
  });
  await openApp(page, {flows: [{...flow, actions: flow.actions.slice(1)}]});
  await openShareSheet(page, 'flow', flow.title, t);
  await captureScreen('share-invalid-action');
});

test('Share a note', async ({page, t, captureScreen}) => {
  const flow = buildParalela();
  const note = buildNote({
    title: 'Tuesday practice',
    entries: [
      buildEntry({title: 'Warm-up'}),
      ...[15, 20, 15].map(minutes => buildEntry({flowId: flow.id, minutes})),
    ],
  });
  await openApp(page, {flows: [flow], notes: [note]});
  await openShareSheet(page, 'note', note.title, t);
  await captureScreen('share-note');
  await exportMedia(page, 'planSheet', t);
  await captureScreen('share-plan-sheet-ready');
});
