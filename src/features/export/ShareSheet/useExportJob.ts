import {useEffect, useRef, useState} from 'react';
import type {CaptureDrawing} from 'src/features/export/capture/useDrawingCapture';
import type {ExportFormat, ExportedMedia} from 'src/features/export/types';
import {useTranslation} from 'src/i18n';
import {useServices} from 'src/services/ServicesContext';
import type {ExportOption, ExportResult} from './useExportOptions';

export type ExportState =
  | {readonly status: 'idle'}
  | {
      readonly status: 'running';
      readonly format: ExportFormat;
      readonly percent: number;
    }
  | {readonly status: 'failed' | 'tooLarge'; readonly format: ExportFormat}
  | {readonly status: 'ready'; readonly media: ExportedMedia};

export interface ExportJob {
  readonly state: ExportState;
  startExport(option: ExportOption): Promise<void>;
  /** Cancels a running export, or leaves a finished one. */
  resetExport(): void;
}

function getFinalState(
  format: ExportFormat,
  result: ExportResult,
): ExportState {
  if (result === 'sent') {
    return {status: 'idle'};
  }
  return result === 'tooLarge'
    ? {status: 'tooLarge', format}
    : {status: 'ready', media: result};
}

/** Runs one export at a time, and cancels it on unmount. */
export function useExportJob(captureDrawing: CaptureDrawing): ExportJob {
  const t = useTranslation();
  const {device, exporter, fileSharing} = useServices();
  const [state, setState] = useState<ExportState>({status: 'idle'});
  const controllerRef = useRef<AbortController | null>(null);
  const isRunning = state.status === 'running';

  useEffect(() => () => controllerRef.current?.abort(), []);

  // Locking the screen stops drawing, and fails the encoder on iOS.
  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device, isRunning]);

  async function startExport({format, runExport}: ExportOption): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    const publishState = (nextState: ExportState): void => {
      if (!signal.aborted) {
        setState(nextState);
      }
    };
    const reportProgress = (ratio: number): void =>
      publishState({
        status: 'running',
        format,
        percent: Math.floor(ratio * 100),
      });

    reportProgress(0);
    try {
      const result = await runExport({
        t,
        exporter,
        fileSharing,
        signal,
        reportProgress,
        captureDrawing: drawing => captureDrawing(drawing, signal),
      });
      publishState(getFinalState(format, result));
    } catch {
      publishState({status: 'failed', format});
    }
  }

  function resetExport(): void {
    controllerRef.current?.abort();
    setState({status: 'idle'});
  }

  return {state, startExport, resetExport};
}
