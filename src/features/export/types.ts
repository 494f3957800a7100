import type {ReactElement} from 'react';
import type {Size} from 'src/domain/court/layout';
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

export type MediaFormat = 'video' | 'image' | 'stepSheet' | 'planSheet';
export type FileFormat = 'flowFile' | 'noteFile';
export type ExportFormat = MediaFormat | FileFormat;

/** SVG elements to rasterise. */
export interface Drawing {
  readonly element: ReactElement;
  /** The size of the viewBox. */
  readonly size: Size;
  /** Pixels per viewBox unit. It is reduced if the bitmap would be too large. */
  readonly scale: number;
}

/** A finished video, or the pages of a picture, in the cache directory. */
export interface ExportedMedia {
  readonly format: MediaFormat;
  readonly paths: readonly string[];
  /** The first page, or the video's last frame. */
  readonly preview: Size & {readonly pngBase64: string};
  /** Set for a video. */
  readonly durationMs?: number;
}
