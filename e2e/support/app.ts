import type {Locator, Page} from '@playwright/test';
import {
  getSwitchKey,
  type SwitchName,
  type SwitchValue,
} from 'dev/stand-ins/switches';
import type {Flow} from 'src/domain/flow/types';
import {UNFILTERED_QUERY} from 'src/domain/library/query';
import type {LibraryBatch} from 'src/repositories';
import type {Preferences} from 'src/services/PreferenceStorage';

export interface AppSetup extends LibraryBatch {
  readonly preferences?: Partial<Preferences>;
}

/** Stores `setup`, then starts the app on it. The tutorial counts as done unless `preferences` says otherwise. */
export async function openApp(
  page: Page,
  {preferences, ...library}: AppSetup = {},
): Promise<void> {
  await page.goto('/?app');
  await page.waitForFunction(() => window.preview, undefined, {
    timeout: 90_000,
  });
  // One JSON string crosses to the page much faster than a large object.
  await page.evaluate(async json => {
    const {repositories, preferenceStorage} = window.preview.services;
    const setup = JSON.parse(json);
    await repositories.open();
    await repositories.saveBatch(setup.library);
    await preferenceStorage.save({
      ...(await preferenceStorage.load()),
      tutorialDone: true,
      ...setup.preferences,
    });
  }, JSON.stringify({library, preferences}));
  await page.reload();
}

export async function setSwitch<Name extends SwitchName>(
  page: Page,
  name: Name,
  value: SwitchValue<Name>,
): Promise<void> {
  await page.evaluate(
    ([key, text]) => localStorage.setItem(key, text),
    [getSwitchKey(name), value],
  );
}

/** Returns the stored flows in Home's order. */
export function readStoredFlows(page: Page): Promise<readonly Flow[]> {
  return page.evaluate(
    async query =>
      (
        await window.preview.services.repositories.flows.list(query, {
          offset: 0,
          limit: 100,
        })
      ).items,
    UNFILTERED_QUERY,
  );
}

/** Matches text on the top scene only. Covered scenes stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

export function getButton(
  page: Page | Locator,
  name: string | RegExp,
): Locator {
  return page.getByRole('button', {name, exact: true});
}

export function tapButton(
  page: Page | Locator,
  name: string | RegExp,
): Promise<void> {
  return getButton(page, name).tap();
}

export function tapRadio(
  page: Page | Locator,
  name: string | RegExp,
): Promise<void> {
  return page.getByRole('radio', {name, exact: true}).tap();
}

/** Taps the backdrop above the open sheet. */
export async function dismissSheet(page: Page): Promise<void> {
  await getButton(page, 'Close').tap({position: {x: 8, y: 8}});
  await page.getByTestId('sheet').waitFor({state: 'detached'});
}
