import * as fileSystem from '@dr.pogodin/react-native-fs';
import {openAsync} from '@op-engineering/op-sqlite';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {PixelRatio, Platform} from 'react-native';
import {getLocales} from 'react-native-localize';
import Share from 'react-native-share';
import {
  PREFERENCE_DATABASE_NAME,
  createPreferenceStorage,
} from 'src/adapters/async-storage/createPreferenceStorage';
import {DATABASE_NAME} from 'src/adapters/sqlite/connection';
import {createSqliteRepositories} from 'src/adapters/sqlite/createSqliteRepositories';
import type {Services} from 'src/services';
import {createBilling} from './createBilling';
import {createExporter} from './createExporter';
import {createFileSharing} from './createFileSharing';
import {createHouseAdBanner} from './createHouseAdBanner';
import {createIncomingFiles} from './createIncomingFiles';
import {createPhotoLibrary} from './createPhotoLibrary';
import {createSvgRasterizer} from './createSvgRasterizer';
import NativeBilling from './specs/NativeBilling';
import NativeIncomingFiles from './specs/NativeIncomingFiles';
import NativePhotoLibrary from './specs/NativePhotoLibrary';
import NativeVideoEncoder from './specs/NativeVideoEncoder';

export function createPhoneServices(): Services {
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
    billing: createBilling(NativeBilling),
    adBanner: createHouseAdBanner(),
    exporter: createExporter(NativeVideoEncoder),
    svgRasterizer: createSvgRasterizer(Platform.OS, PixelRatio.get()),
    fileSharing: createFileSharing(fileSystem, Share.open),
    incomingFiles: createIncomingFiles(NativeIncomingFiles),
    photoLibrary: createPhotoLibrary(NativePhotoLibrary),
  };
}
