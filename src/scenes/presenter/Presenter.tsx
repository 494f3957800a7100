import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {Screen} from 'src/components/Screen';
import type {NoteContent} from 'src/features/notes/useNoteContent';
import {AnimatedSlide} from './animated-slide';
import {EndState} from './EndState';
import {StillSlide} from './still-slide';
import type {SlideProps} from './types';
import {usePresenterViewModel} from './usePresenterViewModel';

interface Props {
  readonly content: NoteContent;
  readonly initialEntryIndex: number;
}

function Slide({entry, viewModel}: SlideProps): ReactElement {
  return entry.flow && entry.flow.actions.length > 0 ? (
    <AnimatedSlide flow={entry.flow} entry={entry} viewModel={viewModel} />
  ) : (
    <StillSlide entry={entry} viewModel={viewModel} />
  );
}

export function Presenter({content, initialEntryIndex}: Props): ReactElement {
  const isFocused = useIsFocused();
  const viewModel = usePresenterViewModel(content, initialEntryIndex);
  const {currentEntry} = viewModel;
  return (
    <Screen>
      {isFocused && <StatusBar hidden />}
      {currentEntry ? (
        <Slide
          key={currentEntry.id}
          entry={currentEntry}
          viewModel={viewModel}
        />
      ) : (
        <EndState viewModel={viewModel} />
      )}
    </Screen>
  );
}
