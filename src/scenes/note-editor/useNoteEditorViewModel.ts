import {useState} from 'react';
import {createEntry} from 'src/domain/note/editNote';
import type {NoteContent} from 'src/features/notes/useNoteContent';
import {useAppNavigation} from 'src/navigation/routes';
import {useNoteEditing, type NoteEditing} from './useNoteEditing';

type Overlay =
  | {readonly type: 'details' | 'flowPicker' | 'activities' | 'share'}
  | {readonly type: 'entry'; readonly entryId: string};

export interface NoteEditorViewModel extends NoteEditing {
  /** The open sheet or picker. */
  readonly overlay: Overlay | null;
  openOverlay(overlay: Overlay): void;
  closeOverlay(): void;
  /** Appends an entry with no flow or title, and opens its sheet. */
  appendBlankEntry(): void;
  openFlow(flowId: string): void;
  openNewFlow(): void;
  openPresenter(entryIndex: number): void;
  goBack(): void;
}

export function useNoteEditorViewModel(
  content: NoteContent,
): NoteEditorViewModel {
  const navigation = useAppNavigation();
  const editing = useNoteEditing(content);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  return {
    ...editing,
    overlay,
    openOverlay: setOverlay,
    closeOverlay,
    appendBlankEntry: () => {
      const entry = createEntry();
      editing.appendEntries([entry]);
      setOverlay({type: 'entry', entryId: entry.id});
    },
    removeEntry: entry => {
      closeOverlay();
      editing.removeEntry(entry);
    },
    openFlow: flowId => {
      closeOverlay();
      navigation.navigate('Board', {flowId});
    },
    openNewFlow: () => {
      closeOverlay();
      navigation.navigate('NewFlow');
    },
    openPresenter: entryIndex => {
      closeOverlay();
      navigation.navigate('Presenter', {noteId: editing.note.id, entryIndex});
    },
    goBack: navigation.goBack,
  };
}
