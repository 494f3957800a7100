import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {PreviewApi} from 'dev/preview/PreviewApi';
import {
  PREFERENCE_DATABASE_NAME,
  createPreferenceStorage,
} from 'src/adapters/async-storage/createPreferenceStorage';
import {createSqliteRepositories} from 'src/adapters/sqlite/createSqliteRepositories';
import {connectPreviewDatabase} from './connectPreviewDatabase';
import {createFakeAdBanner} from './createFakeAdBanner';
import {createPreviewBilling} from './createFakeBilling';
import {createPreviewIncomingFiles} from './createPreviewIncomingFiles';
import {createPreviewExportServices} from './export';
import {readSwitch} from './switches';

export function createPreviewApi(): PreviewApi {
  const {receiveFile, ...incomingFiles} = createPreviewIncomingFiles();
  return {
    receiveFile,
    services: {
      repositories: createSqliteRepositories(connectPreviewDatabase),
      preferenceStorage: createPreferenceStorage(
        createAsyncStorage(PREFERENCE_DATABASE_NAME),
      ),
      device: {
        getLanguageTags: () => [...navigator.languages],
        setKeepAwake: isEnabled =>
          document.body.toggleAttribute('data-keep-awake', isEnabled),
      },
      billing: createPreviewBilling(),
      adBanner: createFakeAdBanner(() => readSwitch('ads')),
      incomingFiles,
      ...createPreviewExportServices(),
    },
  };
}
