import type {ReactElement} from 'react';
import {ErrorState} from 'src/components/ErrorState';
import {Header} from 'src/components/Header';
import {LoadingState} from 'src/components/LoadingState';
import {Screen} from 'src/components/Screen';
import {useTranslation} from 'src/i18n';
import {useAppNavigation} from 'src/navigation/routes';
import {useNoteContent, type NoteContent} from './useNoteContent';

interface Props {
  readonly noteId: string;
  readonly children: (content: NoteContent) => ReactElement;
}

/** Shows the loading or error screen until the note is ready. */
export function NoteLoader({noteId, children}: Props): ReactElement {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const content = useNoteContent(noteId);
  if (content.status === 'ready') {
    return children(content.value);
  }
  return (
    <Screen>
      <Header title={t('notes.title')} onBack={navigation.goBack} />
      {content.status === 'error' ? (
        <ErrorState onRetry={content.retry} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
