import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type FileContent = {
  /** Exceeds `maxByteCount` if the file does, but may then be less than the file's size. */
  byteCount: number;
  /** Decoded as UTF-8. Absent if the file exceeds `maxByteCount` or cannot be read. */
  text?: string;
};

export interface Spec extends TurboModule {
  /** Empties the queue of files that other apps have sent, and reads each one. */
  takePendingFiles(maxByteCount: number): Promise<FileContent[]>;
  /** Opens the system file picker and reads the chosen file. The array is empty if the user cancels. */
  pickFile(maxByteCount: number): Promise<FileContent[]>;
  readonly onFileQueued: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeIncomingFiles');
