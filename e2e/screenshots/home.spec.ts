import {
  getButton,
  openApp,
  tapButton,
  tapRadio,
  type AppSetup,
} from 'e2e/support/app';
import {expect} from 'e2e/support/test';
import {buildEntry, buildNote, buildParalela} from 'test/builders';
import {buildRandomFlow} from 'test/random';
import {test} from './test';

const HOUR_MS = 3_600_000;
const LONG_TITLE =
  'Kick-in against a zonal block when we are one goal behind 🥅';

function buildLibrary(): AppSetup {
  const getPastTime = (hours: number) => Date.now() - hours * HOUR_MS;
  const flows = [
    buildParalela({
      pinned: true,
      tags: ['attack', '3-1'],
      folderId: 'match',
      updatedAt: getPastTime(0.1),
    }),
    {
      ...buildRandomFlow(2, 4),
      title: 'Pivot lay-off',
      tags: ['set play'],
      updatedAt: getPastTime(24),
    },
    {
      ...buildRandomFlow(3, 14),
      title: 'Rotation of four',
      tags: ['warm-up'],
      received: true,
      updatedAt: getPastTime(72),
    },
    {
      ...buildRandomFlow(4, 9),
      title: LONG_TITLE,
      tags: ['second half of a knockout game', 'set play', 'attack'],
      updatedAt: getPastTime(200),
    },
    ...[5, 6, 7, 8].map(seed => ({
      ...buildRandomFlow(seed, seed),
      updatedAt: getPastTime(seed * 100),
    })),
  ];
  const buildEntries = (...durations: number[]) =>
    durations.map((minutes, index) =>
      buildEntry({minutes, flowId: flows[index].id}),
    );
  return {
    flows,
    folders: [
      {id: 'match', name: 'Match day', kind: 'flow'},
      {id: 'youth', name: 'Under-12 autumn and winter cup', kind: 'flow'},
    ],
    notes: [
      buildNote({
        title: 'Thursday practice',
        description:
          'Keep the ball under pressure, then attack the space behind.',
        pinned: true,
        entries: buildEntries(10, 15, 5),
      }),
      buildNote({
        title: 'Cup final set plays',
        tags: ['match'],
        received: true,
        entries: buildEntries(10, 30, 20, 15, 45),
      }),
      buildNote({title: 'Team rules', updatedAt: getPastTime(50)}),
    ],
  };
}

test('Home, empty', async ({page, t, captureScreen}) => {
  await openApp(page);
  await getButton(page, t('home.newFlow')).waitFor();
  await captureScreen('home-empty-flows');
  await tapRadio(page, t('home.tabs.note'));
  await captureScreen('home-empty-notes');
});

test('Home, lists and filters', async ({page, t, captureScreen}) => {
  await openApp(page, buildLibrary());
  await getButton(page, t('home.newFlow')).waitFor();
  await captureScreen('home-flows');
  await page.getByLabel(t('home.search.flow')).fill('zzz');
  await captureScreen('home-no-results');
  await tapButton(page, t('home.showAll.flow'));
  await tapButton(
    page,
    t('home.folders.picker', {name: t('home.folders.all')}),
  );
  await captureScreen('home-folders');
  await tapRadio(page, /^Under-12/);
  await captureScreen('home-empty-folder');
  await tapRadio(page, t('home.tabs.note'));
  await captureScreen('home-notes');
});

test('Home, card menu', async ({page, t, captureScreen}) => {
  const openMenu = () =>
    tapButton(page, t('home.card.menu', {title: 'Paralela, right wing'}));
  await openApp(page, buildLibrary());
  await openMenu();
  await captureScreen('home-menu');
  await tapButton(page, t('home.menu.tags'));
  await captureScreen('home-tags');
  await tapButton(page, t('common.cancel'));
  await openMenu();
  await tapButton(page, t('home.menu.move'));
  await captureScreen('home-move');
  await tapButton(page, t('home.folders.create'));
  const nameField = page.getByRole('textbox', {name: t('common.name')});
  await expect(nameField).toBeFocused();
  await nameField.fill('match day');
  await tapButton(page, t('common.save'));
  await captureScreen('home-folder-name');
  await tapButton(page, t('common.cancel'));
  await openMenu();
  await tapButton(page, t('common.delete'));
  await captureScreen('home-delete');
});

test('Home, storage faults', async ({page, t, captureScreen}) => {
  await openApp(page, buildLibrary());
  await getButton(page, t('home.newFlow')).waitFor();
  await page.evaluate(() => {
    const {flows, notes} = window.preview.services.repositories;
    const listNotes = notes.list;
    notes.list = async (query, range) => ({
      ...(await listNotes(query, range)),
      unreadableItems: [{id: 'unreadable', title: 'Monday practice'}],
    });
    flows.list = () => Promise.reject(new Error('disk I/O error'));
  });
  await tapButton(page, 'attack');
  await captureScreen('home-error');
  await tapRadio(page, t('home.tabs.note'));
  await captureScreen('home-unreadable');
});
