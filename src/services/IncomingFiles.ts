import type {Unsubscribe} from './Unsubscribe';

/** A file of more than MAX_BACKUP_FILE_BYTES is "tooLarge" and is never read. */
export type IncomingFile =
  | {readonly status: 'read'; readonly text: string; readonly byteCount: number}
  | {readonly status: 'tooLarge' | 'unreadable'};

export interface IncomingFiles {
  /** Removes and returns the files that other apps have sent, including any that launched the app. */
  takePendingFiles(): Promise<IncomingFile[]>;
  /** Calls `listener` when a file joins the queue. Subscribe first, then call takePendingFiles. */
  subscribe(listener: () => void): Unsubscribe;
  /** Opens the system file picker. Resolves to null if the user cancels. */
  pickFile(): Promise<IncomingFile | null>;
}
