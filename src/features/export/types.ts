import type {Flow} from 'src/domain/flow/types';
import type {Note} from 'src/domain/library/types';
import type {Moment} from 'src/domain/playback/schedule';

export interface FlowSubject {
  readonly type: 'flow';
  readonly flow: Flow;
  /** What the image shows. Without it, the image is an overview of the play. */
  readonly moment?: Moment;
  /** Defaults to true. */
  readonly arePathsVisible?: boolean;
}

export interface NoteSubject {
  readonly type: 'note';
  readonly note: Note;
}

export type ShareSubject = FlowSubject | NoteSubject;
