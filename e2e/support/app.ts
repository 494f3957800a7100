import type {Locator, Page} from '@playwright/test';
import {
  STORE_ACCOUNT_KEY,
  type StoreAccount,
} from 'dev/stand-ins/createFakeBilling';
import {
  getSwitchKey,
  type SwitchName,
  type SwitchValue,
} from 'dev/stand-ins/switches';
import type {Flow} from 'src/domain/flow/types';
import {
  DEFAULT_ENTITLEMENT,
  listOwnedIds,
  type ProductId,
} from 'src/domain/library/entitlement';
import {UNFILTERED_QUERY} from 'src/domain/library/query';
import type {LibraryBatch} from 'src/repositories';
import type {Preferences} from 'src/services/PreferenceStorage';

export interface AppSetup extends LibraryBatch {
  readonly preferences?: Partial<Preferences>;
}

/** Sets what the store account owns from the next page load. */
export async function seedStoreAccount(
  page: Page,
  ownedIds: readonly ProductId[],
): Promise<void> {
  const account: StoreAccount = {ownedIds, pendingIds: []};
  await page.evaluate(
    ([key, json]) => localStorage.setItem(key, json),
    [STORE_ACCOUNT_KEY, JSON.stringify(account)],
  );
}

/**
 * Stores `setup`, then starts the app on it. The tutorial counts as done unless `preferences` says
 * otherwise. The store account owns the products that its flags name.
 */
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
  await seedStoreAccount(
    page,
    listOwnedIds({...DEFAULT_ENTITLEMENT, ...preferences}),
  );
  await page.reload();
}

export async function setSwitch<Name extends SwitchName>(
  page: Page,
  name: Name,
  value: SwitchValue<Name>,
): Promise<void> {
  await page.evaluate(
    ([key, newValue]) => {
      localStorage.setItem(key, newValue);
      // The browser sends this event only to other windows, as it does from the panel to the app.
      window.dispatchEvent(new StorageEvent('storage', {key, newValue}));
    },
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
