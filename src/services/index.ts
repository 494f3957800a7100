import type {Repositories} from 'src/repositories';
import type {AdBanner} from './AdBanner';
import type {Billing} from './Billing';
import type {Device} from './Device';
import type {Exporter} from './Exporter';
import type {FileSharing} from './FileSharing';
import type {IncomingFiles} from './IncomingFiles';
import type {PhotoLibrary} from './PhotoLibrary';
import type {PreferenceStorage} from './PreferenceStorage';
import type {SvgRasterizer} from './SvgRasterizer';

/** Everything that the app needs from outside. An entry point creates it and passes it to App. */
export interface Services {
  readonly repositories: Repositories;
  readonly preferenceStorage: PreferenceStorage;
  readonly device: Device;
  readonly billing: Billing;
  readonly adBanner: AdBanner;
  readonly exporter: Exporter;
  readonly svgRasterizer: SvgRasterizer;
  readonly fileSharing: FileSharing;
  readonly incomingFiles: IncomingFiles;
  readonly photoLibrary: PhotoLibrary;
}
