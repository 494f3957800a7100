import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {createSerialQueue} from 'src/domain/createSerialQueue';
import type {PreferenceStorage} from 'src/services/PreferenceStorage';

export const PREFERENCE_DATABASE_NAME = 'preferences';

export function createPreferenceStorage(
  storage: Pick<AsyncStorage, 'getMany' | 'setMany'>,
): PreferenceStorage {
  const enqueue = createSerialQueue();
  return {
    async load() {
      const values = await storage.getMany([
        'unlimitedFlows',
        'adsRemoved',
        'tutorialDone',
        'languageTag',
      ]);
      return {
        unlimitedFlows: values.unlimitedFlows === 'true',
        adsRemoved: values.adsRemoved === 'true',
        tutorialDone: values.tutorialDone === 'true',
        languageTag: values.languageTag || null,
      };
    },
    save: ({unlimitedFlows, adsRemoved, tutorialDone, languageTag}) =>
      enqueue(() =>
        storage.setMany({
          unlimitedFlows: String(unlimitedFlows),
          adsRemoved: String(adsRemoved),
          tutorialDone: String(tutorialDone),
          languageTag: languageTag ?? '',
        }),
      ),
  };
}
