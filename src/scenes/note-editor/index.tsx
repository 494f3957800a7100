import type {ReactElement} from 'react';
import {NoteLoader} from 'src/features/notes/NoteLoader';
import type {SceneProps} from 'src/navigation/routes';
import {NoteEditor} from './NoteEditor';

export function NoteEditorScene({
  route,
}: SceneProps<'NoteEditor'>): ReactElement {
  const {noteId} = route.params;
  return (
    <NoteLoader key={noteId} noteId={noteId}>
      {content => <NoteEditor content={content} />}
    </NoteLoader>
  );
}
