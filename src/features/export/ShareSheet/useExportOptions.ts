import {useAppDispatch} from 'src/data/redux/hooks';
import {removeNames} from 'src/domain/export/removeNames';
import type {Flow} from 'src/domain/flow/types';
import type {Note} from 'src/domain/library/types';
import type {ExportContext} from 'src/features/export/jobs/ExportContext';
import {
  exportImage,
  exportPlanSheet,
  exportStepSheet,
} from 'src/features/export/jobs/exportPictures';
import {exportVideo} from 'src/features/export/jobs/exportVideo';
import {
  sendFlowFile,
  sendNoteFile,
  type SendResult,
} from 'src/features/export/jobs/sendShareFile';
import type {
  ExportFormat,
  ExportedMedia,
  FlowSubject,
  ShareSubject,
} from 'src/features/export/types';
import {loadEntryFlows} from 'src/features/notes/useNoteContent';
import type {TranslationKey} from 'src/i18n/types';

export type ExportResult = ExportedMedia | SendResult;

export interface ExportOption {
  readonly format: ExportFormat;
  /** Replaces the format's usual subtitle. */
  readonly subtitleKey?: TranslationKey;
  readonly isDisabled?: boolean;
  runExport(context: ExportContext): Promise<ExportResult>;
}

function listFlowOptions(subject: FlowSubject): ExportOption[] {
  const {flow, moment} = subject;
  const isStatic =
    flow.actions.length === 0 && flow.defenderTracks.length === 0;
  return [
    {
      format: 'video',
      isDisabled: isStatic,
      subtitleKey: isStatic ? 'sharing.needsAction' : undefined,
      runExport: context => exportVideo(subject, context),
    },
    {
      format: 'image',
      subtitleKey: moment ? undefined : 'sharing.overviewImage',
      runExport: context => exportImage(subject, context),
    },
    {format: 'stepSheet', runExport: context => exportStepSheet(flow, context)},
    {format: 'flowFile', runExport: context => sendFlowFile(flow, context)},
  ];
}

function listNoteOptions(
  note: Note,
  loadNoteFlows: () => Promise<Flow[]>,
): ExportOption[] {
  const isEmpty = note.entries.length === 0 && note.description.trim() === '';
  return [
    {
      format: 'planSheet',
      isDisabled: isEmpty,
      subtitleKey: isEmpty ? 'sharing.needsEntry' : undefined,
      runExport: async context =>
        exportPlanSheet(note, await loadNoteFlows(), context),
    },
    {
      format: 'noteFile',
      runExport: async context =>
        sendNoteFile(note, await loadNoteFlows(), context),
    },
  ];
}

/** Lists the formats of `subject`. Names are removed here, before any export receives a flow. */
export function useExportOptions(
  subject: ShareSubject,
  isNumbersOnly: boolean,
): ExportOption[] {
  const dispatch = useAppDispatch();
  const prepareFlow = (flow: Flow): Flow =>
    isNumbersOnly ? removeNames(flow) : flow;

  if (subject.type === 'flow') {
    return listFlowOptions({...subject, flow: prepareFlow(subject.flow)});
  }
  return listNoteOptions(subject.note, async () =>
    (await dispatch(loadEntryFlows(subject.note))).map(prepareFlow),
  );
}
