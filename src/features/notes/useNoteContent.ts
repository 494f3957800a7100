import {useCallback} from 'react';
import {useAppDispatch} from 'src/data/redux/hooks';
import {loadFlows, loadNotes} from 'src/data/redux/library/itemThunks';
import type {AppThunk} from 'src/data/redux/types';
import type {Flow} from 'src/domain/flow/types';
import type {Note} from 'src/domain/library/types';
import {useAsyncLoad, type AsyncLoad} from 'src/features/storage/useAsyncLoad';

export interface NoteContent {
  readonly note: Note;
  /** The readable flows that the entries refer to. */
  readonly flows: readonly Flow[];
}

export function loadEntryFlows(note: Note): AppThunk<Promise<Flow[]>> {
  return loadFlows(note.entries.flatMap(entry => entry.flowId ?? []));
}

/** Loads the newest version of a note and of its flows. */
export function useNoteContent(noteId: string): AsyncLoad<NoteContent> {
  const dispatch = useAppDispatch();
  const loadContent = useCallback(async () => {
    const [note] = await dispatch(loadNotes([noteId]));
    if (!note) {
      throw new Error(`noteId "${noteId}" does not match a readable note`);
    }
    return {note, flows: await dispatch(loadEntryFlows(note))};
  }, [dispatch, noteId]);
  return useAsyncLoad(loadContent);
}
