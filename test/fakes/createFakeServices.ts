import {createFakeAdBanner} from 'dev/stand-ins/createFakeAdBanner';
import {createFakeBilling} from 'dev/stand-ins/createFakeBilling';
import {
  DEFAULT_ENTITLEMENT,
  listOwnedIds,
} from 'src/domain/library/entitlement';
import type {Services} from 'src/services';
import type {Preferences} from 'src/services/PreferenceStorage';
import {
  createFakeExportServices,
  type FakeExportServices,
} from './createFakeExportServices';
import {
  createFakeIncomingFiles,
  type FakeIncomingFiles,
} from './createFakeIncomingFiles';
import {createMemoryRepositories} from './createMemoryRepositories';

export interface FakeServices extends Services, FakeExportServices {
  readonly incomingFiles: FakeIncomingFiles;
}

/**
 * The tutorial counts as done unless `initialPreferences` says otherwise. The store account owns the
 * products that its flags name.
 */
export function createFakeServices(
  initialPreferences: Partial<Preferences> = {},
): FakeServices {
  let preferences: Preferences = {
    ...DEFAULT_ENTITLEMENT,
    tutorialDone: true,
    languageTag: null,
    ...initialPreferences,
  };
  return {
    repositories: createMemoryRepositories(),
    preferenceStorage: {
      load: async () => preferences,
      save: async nextPreferences => {
        preferences = nextPreferences;
      },
    },
    device: {getLanguageTags: () => ['en-GB'], setKeepAwake: () => undefined},
    billing: createFakeBilling(() => 'succeeds', {
      initialAccount: {ownedIds: listOwnedIds(preferences), pendingIds: []},
    }),
    adBanner: createFakeAdBanner(() => 'loads'),
    incomingFiles: createFakeIncomingFiles(),
    ...createFakeExportServices(),
  };
}
