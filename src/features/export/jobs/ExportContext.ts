import type {Drawing} from 'src/features/export/types';
import type {Translate} from 'src/i18n/types';
import type {Services} from 'src/services';

/** What one export needs from the Share sheet. */
export interface ExportContext extends Pick<
  Services,
  'exporter' | 'fileSharing'
> {
  readonly t: Translate;
  readonly signal: AbortSignal;
  /** Resolves to base64 PNG data, and rejects once `signal` is aborted. */
  captureDrawing(drawing: Drawing): Promise<string>;
  /** `ratio` is from 0 to 1. */
  reportProgress(ratio: number): void;
}
