import {useMemo, useState} from 'react';
import {useAppDispatch, useAppSelector} from 'src/data/redux/hooks';
import {selectPreferences} from 'src/data/redux/preferences/preferencesSlice';
import {importShareFile} from 'src/data/redux/transfer/importShareFile';
import type {Flow, FlowContent} from 'src/domain/flow/types';
import type {Note} from 'src/domain/library/types';
import type {ShareFile} from 'src/domain/schema/fileSchema';
import {buildReceivedItems} from 'src/domain/share-file/buildReceivedItems';
import {
  resolveEntries,
  type ResolvedEntry,
} from 'src/features/notes/resolveEntries';
import {useTranslation} from 'src/i18n';
import {useSubmission, type Submission} from 'src/scenes/import/useSubmission';

interface SharePreviewViewModel {
  /** The flow or note that the file carries. */
  readonly item: Flow | Note;
  /** The flow on the court. Null for a note whose entries have no flows. */
  readonly flow: FlowContent | null;
  /** Empty for a flow file. */
  readonly entries: readonly ResolvedEntry[];
  readonly selectedEntryIndex: number;
  readonly hasCapHint: boolean;
  readonly submission: Submission;
  selectEntry(entryIndex: number): void;
}

export function useSharePreviewViewModel(
  file: ShareFile,
): SharePreviewViewModel {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  const {unlimitedFlows} = useAppSelector(selectPreferences);
  const isFlowFile = file.format === 'paralela.flow';
  const {flows, notes} = useMemo(() => buildReceivedItems(file), [file]);
  const entries = notes.flatMap(note => resolveEntries(t, {note, flows}));
  const [selectedEntryIndex, selectEntry] = useState(
    entries.findIndex(entry => entry.flow !== null),
  );
  const submission = useSubmission(
    () => dispatch(importShareFile(file)),
    t(isFlowFile ? 'importing.flowImported' : 'importing.noteImported'),
    isFlowFile ? 'flow' : 'note',
  );
  return {
    item: isFlowFile ? flows[0] : notes[0],
    flow: isFlowFile ? flows[0] : (entries[selectedEntryIndex]?.flow ?? null),
    entries,
    selectedEntryIndex,
    hasCapHint: !unlimitedFlows && flows.length > 0,
    submission,
    selectEntry,
  };
}
