import type {ResolvedEntry} from 'src/features/notes/resolveEntries';
import type {Playback} from 'src/features/playback/types';
import type {PresenterViewModel} from './usePresenterViewModel';

/** A slide is the Presenter's view of one entry. */
export interface SlideProps {
  readonly entry: ResolvedEntry;
  readonly viewModel: PresenterViewModel;
}

export type SlidePlayback = Pick<Playback, 'isPlaying' | 'play' | 'pause'>;
