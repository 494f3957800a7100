import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Android reports "undetermined" after a refusal with "Don't ask again". */
  getPermissionStatus(): Promise<'granted' | 'denied' | 'undetermined'>;
  /** Prompts if necessary, and resolves to whether files may be added. */
  requestPermission(): Promise<boolean>;
  /** `path` names a PNG file. */
  saveImage(path: string): Promise<void>;
  /** `path` names an MP4 file. */
  saveVideo(path: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativePhotoLibrary');
