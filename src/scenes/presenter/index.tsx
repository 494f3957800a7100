import type {ReactElement} from 'react';
import {NoteLoader} from 'src/features/notes/NoteLoader';
import type {SceneProps} from 'src/navigation/routes';
import {Presenter} from './Presenter';

export function PresenterScene({route}: SceneProps<'Presenter'>): ReactElement {
  const {noteId, entryIndex = 0} = route.params;
  return (
    <NoteLoader key={noteId} noteId={noteId}>
      {content => (
        <Presenter content={content} initialEntryIndex={entryIndex} />
      )}
    </NoteLoader>
  );
}
