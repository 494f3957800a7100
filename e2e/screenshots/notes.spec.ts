import type {Page} from '@playwright/test';
import {getVisibleText, openApp, tapButton, tapRadio} from 'e2e/support/app';
import {dragSlider} from 'e2e/support/touch';
import type {Flow} from 'src/domain/flow/types';
import type {Note} from 'src/domain/library/types';
import type {Translate} from 'src/i18n/types';
import {buildEntry, buildNote} from 'test/builders';
import {buildPracticeFlows, buildPracticeNote} from 'test/noteBuilders';
import {test} from './test';

const LONG_TITLE =
  'Beating the high press with a third-man run on the weak side';
const LONG_DESCRIPTION =
  'Scan before you receive, open your body and play forward when the lane is free. '
    .repeat(12)
    .trim();

async function openNote(
  page: Page,
  t: Translate,
  note: Note,
  flows: Flow[] = buildPracticeFlows(),
): Promise<void> {
  await openApp(page, {flows, notes: [note]});
  await tapRadio(page, t('home.tabs.note'));
  await getVisibleText(page, note.title).tap();
}

test('Note editor', async ({page, t, captureScreen}) => {
  await openNote(page, t, buildPracticeNote());
  await captureScreen('note');
  await page.getByTestId('note-details').tap();
  await captureScreen('note-details');
  await tapButton(page, t('common.done'));
  await tapButton(
    page,
    t('notes.entry.label', {title: 'Paralela', minutes: 15}),
  );
  await captureScreen('note-entry');
  await page.getByRole('textbox', {name: t('notes.entry.minutes')}).fill('200');
  await captureScreen('note-entry-invalid');
  await tapButton(page, t('common.done'));
  await captureScreen('note-entry-confirm');
  await tapButton(page, t('common.cancel'));
  await tapButton(page, t('notes.entry.remove'));
  await captureScreen('note-undo');
  await tapButton(page, t('notes.addActivity'));
  await captureScreen('note-activities');
});

test('Flow picker', async ({page, t, captureScreen}) => {
  await openNote(
    page,
    t,
    buildNote({entries: [buildEntry({flowId: 'rondo'})]}),
  );
  await tapButton(page, t('notes.addFlow'));
  await page.getByRole('checkbox', {name: 'Paralela'}).tap();
  await page.getByRole('checkbox', {name: 'Finishing'}).tap();
  await captureScreen('note-picker');
  await page
    .getByRole('textbox', {name: t('notes.picker.search')})
    .fill('corner');
  await captureScreen('note-picker-no-results');
});

test('Empty note', async ({page, t, captureScreen}) => {
  await openNote(page, t, buildNote(), []);
  await captureScreen('note-empty');
  await tapButton(page, t('notes.addFlow'));
  await captureScreen('note-picker-empty');
});

test('Presenter', async ({page, t, captureScreen}) => {
  const entries = [
    buildEntry({
      title: 'Warm-up',
      description: 'Jog, open the hips, then pass in pairs.',
    }),
    buildEntry({
      flowId: 'paralela',
      minutes: 15,
      description: 'Fake inside, then go',
    }),
    buildEntry({
      flowId: 'rondo',
      title: LONG_TITLE,
      minutes: 180,
      description: LONG_DESCRIPTION,
    }),
  ];
  await openNote(
    page,
    t,
    buildNote({title: LONG_TITLE, description: LONG_DESCRIPTION, entries}),
  );
  await captureScreen('note-long-text');
  await tapButton(page, t('notes.play'));
  await tapButton(page, t('flow.playback.loop'));
  await captureScreen('presenter-card');
  await tapButton(page, t('notes.entry.next'));
  await dragSlider(page, page.getByTestId('scrubber'), 0.6);
  await captureScreen('presenter');
  await tapButton(page, t('notes.entry.next'));
  await captureScreen('presenter-long-text');
  await page.getByTestId('slide-caption').tap();
  await captureScreen('presenter-outline');
  await page.getByRole('radio', {name: LONG_TITLE}).tap();
  await tapButton(page, t('notes.entry.next'));
  await captureScreen('presenter-end');
});
