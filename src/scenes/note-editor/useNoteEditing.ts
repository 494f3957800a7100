import {useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useToast} from 'src/components/Toast';
import {useAppDispatch} from 'src/data/redux/hooks';
import type {Flow} from 'src/domain/flow/types';
import type {Note, NoteEntry} from 'src/domain/library/types';
import {
  createEntry,
  insertEntries,
  moveEntry,
  removeEntry,
  updateEntry,
  updateNoteDetails,
  type EntryDetails,
  type NoteDetails,
} from 'src/domain/note/editNote';
import {formatEntryPosition} from 'src/features/notes/entryLabels';
import {
  resolveEntries,
  type ResolvedEntry,
} from 'src/features/notes/resolveEntries';
import {
  loadEntryFlows,
  type NoteContent,
} from 'src/features/notes/useNoteContent';
import {useTranslation} from 'src/i18n';
import {useNoteDraft} from './useNoteDraft';
import {useRefocusListener} from './useRefocusListener';

type EditRecord =
  | {readonly type: 'append' | 'update'}
  | {
      readonly type: 'remove';
      readonly entryTitle: string;
      readonly previousNote: Note;
    };

export interface NoteEditing {
  readonly note: Note;
  readonly entries: ResolvedEntry[];
  /** The latest edit since the scene gained focus. */
  readonly lastEdit: EditRecord | null;
  updateDetails(details: NoteDetails): void;
  appendEntries(entries: readonly NoteEntry[]): void;
  appendFlows(flows: readonly Flow[]): void;
  updateEntry(entryId: string, details: EntryDetails): void;
  moveEntry(entryId: string, toIndex: number): void;
  removeEntry(entry: ResolvedEntry): void;
  restoreNote(previousNote: Note): void;
}

export function useNoteEditing(content: NoteContent): NoteEditing {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {note, editNote} = useNoteDraft(content.note);
  const [flows, setFlows] = useState(content.flows);
  const [lastEdit, setLastEdit] = useState<EditRecord | null>(null);
  const entries = useMemo(
    () => resolveEntries(t, {note, flows}),
    [t, note, flows],
  );

  // A flow may have been edited on the Board while this scene was covered.
  useRefocusListener(() => {
    setLastEdit(null);
    dispatch(loadEntryFlows(note)).then(setFlows, () =>
      showToast(t('notes.refreshFailed')),
    );
  });

  function applyEdit(
    edit: (current: Note) => Note,
    record: EditRecord = {type: 'update'},
  ): void {
    editNote(edit);
    setLastEdit(record);
  }

  function appendEntries(newEntries: readonly NoteEntry[]): void {
    applyEdit(current => insertEntries(current, newEntries), {type: 'append'});
  }

  return {
    note,
    entries,
    lastEdit,
    appendEntries,
    updateDetails: details =>
      applyEdit(current => updateNoteDetails(current, details)),
    appendFlows: newFlows => {
      setFlows(current => [...newFlows, ...current]);
      appendEntries(newFlows.map(flow => createEntry({flowId: flow.id})));
    },
    updateEntry: (entryId, details) =>
      applyEdit(current => updateEntry(current, entryId, details)),
    moveEntry: (entryId, toIndex) => {
      applyEdit(current => moveEntry(current, entryId, toIndex));
      AccessibilityInfo.announceForAccessibility(
        formatEntryPosition(t, toIndex, entries.length),
      );
    },
    removeEntry: entry =>
      applyEdit(current => removeEntry(current, entry.id), {
        type: 'remove',
        entryTitle: entry.displayTitle,
        previousNote: note,
      }),
    restoreNote: previousNote => applyEdit(() => previousNote),
  };
}
