import {openAsync} from '@op-engineering/op-sqlite';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {getLocales} from 'react-native-localize';
import {
  PREFERENCE_DATABASE_NAME,
  createPreferenceStorage,
} from 'src/adapters/async-storage/createPreferenceStorage';
import {DATABASE_NAME} from 'src/adapters/sqlite/connection';
import {createSqliteRepositories} from 'src/adapters/sqlite/createSqliteRepositories';
import type {Services} from 'src/services';

export function createPhoneServices(): Pick<
  Services,
  'repositories' | 'preferenceStorage' | 'device'
> {
  return {
    repositories: createSqliteRepositories(() =>
      openAsync({name: DATABASE_NAME}),
    ),
    preferenceStorage: createPreferenceStorage(
      createAsyncStorage(PREFERENCE_DATABASE_NAME),
    ),
    device: {
      getLanguageTags: () => getLocales().map(locale => locale.languageTag),
      setKeepAwake: isEnabled =>
        isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
    },
  };
}
