import {createPreferenceStorage} from './createPreferenceStorage';

const PREFERENCES = {
  unlimitedFlows: false,
  adsRemoved: true,
  tutorialDone: true,
  languageTag: 'ja',
};

function createMemoryStorage() {
  const values: Record<string, string> = {};
  return {
    getMany: async (keys: string[]) =>
      Object.fromEntries(keys.map(key => [key, values[key] ?? null])),
    setMany: async (entries: Record<string, string>) => {
      Object.assign(values, entries);
    },
  };
}

test('a first launch loads the defaults', async () => {
  expect(await createPreferenceStorage(createMemoryStorage()).load()).toEqual({
    unlimitedFlows: false,
    adsRemoved: false,
    tutorialDone: false,
    languageTag: null,
  });
});

test('saved preferences load unchanged', async () => {
  const storage = createPreferenceStorage(createMemoryStorage());
  await storage.save(PREFERENCES);
  expect(await storage.load()).toEqual(PREFERENCES);
});

test('a cleared language loads as null', async () => {
  const storage = createPreferenceStorage(createMemoryStorage());
  await storage.save(PREFERENCES);
  await storage.save({...PREFERENCES, languageTag: null});
  expect((await storage.load()).languageTag).toBeNull();
});
