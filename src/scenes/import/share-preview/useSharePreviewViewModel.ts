import {useState} from 'react';
import {useAppDispatch, useAppSelector} from 'src/data/redux/hooks';
import {selectPreferences} from 'src/data/redux/preferences/preferencesSlice';
import {importShareFile} from 'src/data/redux/transfer/importShareFile';
import type {NoteFile, ShareFile} from 'src/domain/schema/fileSchema';
import type {SharedFlow} from 'src/domain/schema/flowSchema';
import {useTranslation} from 'src/i18n';
import type {Translate} from 'src/i18n/types';
import {useSubmission, type Submission} from 'src/scenes/import/useSubmission';

export interface PreviewEntry {
  readonly title: string;
  readonly minutes: number;
  readonly description: string;
  readonly flow: SharedFlow | null;
}

interface SharePreviewViewModel {
  /** The flow on the court. Null for a note whose entries have no flows. */
  readonly flow: SharedFlow | null;
  /** Empty for a flow file. */
  readonly entries: readonly PreviewEntry[];
  readonly selectedEntryIndex: number;
  readonly hasFlowCap: boolean;
  readonly submission: Submission;
  selectEntry(entryIndex: number): void;
}

function listEntries(t: Translate, {note, flows}: NoteFile): PreviewEntry[] {
  return note.entries.map(({flowId, title, minutes, description}) => {
    const flow = flows.find(({id}) => id === flowId) ?? null;
    return {
      title: title || flow?.title || t('importing.untitledEntry'),
      minutes,
      description,
      flow,
    };
  });
}

export function useSharePreviewViewModel(
  file: ShareFile,
): SharePreviewViewModel {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  const {unlimitedFlows} = useAppSelector(selectPreferences);
  const isFlowFile = file.format === 'paralela.flow';
  const entries = isFlowFile ? [] : listEntries(t, file);
  const [selectedEntryIndex, selectEntry] = useState(
    entries.findIndex(entry => entry.flow !== null),
  );
  const submission = useSubmission(
    () => dispatch(importShareFile(file)),
    t(isFlowFile ? 'importing.flowImported' : 'importing.noteImported'),
  );
  return {
    flow: isFlowFile ? file.flow : (entries[selectedEntryIndex]?.flow ?? null),
    entries,
    selectedEntryIndex,
    hasFlowCap: !unlimitedFlows,
    submission,
    selectEntry,
  };
}
