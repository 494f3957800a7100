import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useLayoutEffect, useState} from 'react';
import {saveDrafts} from 'src/data/redux/drafts/autosave';
import {noteDrafted} from 'src/data/redux/drafts/draftsSlice';
import {useAppDispatch} from 'src/data/redux/hooks';
import type {Note} from 'src/domain/library/types';

interface NoteDraft {
  readonly note: Note;
  editNote(edit: (note: Note) => Note): void;
}

/** Holds the edited note, passes each version to autosave, and flushes when the scene loses focus. */
export function useNoteDraft(loadedNote: Note): NoteDraft {
  const dispatch = useAppDispatch();
  const [note, setNote] = useState(loadedNote);

  useLayoutEffect(() => {
    if (note !== loadedNote) {
      dispatch(noteDrafted(note));
    }
  }, [dispatch, note, loadedNote]);

  useFocusEffect(
    useCallback(() => {
      return () => {
        dispatch(saveDrafts());
      };
    }, [dispatch]),
  );

  function editNote(edit: (note: Note) => Note): void {
    const updatedAt = Date.now();
    setNote(current => ({...edit(current), updatedAt}));
  }

  return {note, editNote};
}
