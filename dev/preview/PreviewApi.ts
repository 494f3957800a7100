import type {Services} from 'src/services';

/** What the panel, the end-to-end tests and the benchmarks can reach in the app's window. */
export interface PreviewApi {
  readonly services: Services;
  /** Delivers `file` as the operating system's open-with would. */
  receiveFile(file: File): void;
}

declare global {
  interface Window {
    preview: PreviewApi;
  }
}
