import type {ReactElement} from 'react';
import {G, Rect} from 'react-native-svg';
import {AnnotationShapes} from 'src/components/Court/AnnotationShapes';
import {CourtDiagram} from 'src/components/Court/CourtDiagram';
import type {Sprite} from 'src/domain/drawing/sprites';
import {HEADER_HEIGHT, type FrameLayout} from 'src/domain/export/frameLayout';
import type {Still} from 'src/domain/export/stills';
import type {Flow} from 'src/domain/flow/types';
import {courtColors} from 'src/theme';
import {ExportHeader} from './ExportHeader';

const COURT_TRANSFORM = `translate(0 ${HEADER_HEIGHT})`;

export interface FrameProps {
  readonly flow: Flow;
  readonly layout: FrameLayout;
  readonly still: Still;
  readonly caption: string;
  /** Left out of a video's background, because the encoder draws the pieces. */
  readonly sprites?: readonly Sprite[];
}

export function FrameBackground({
  flow,
  layout,
  still,
  sprites = [],
}: FrameProps): ReactElement {
  return (
    <>
      <Rect
        width={layout.width}
        height={layout.height}
        fill={courtColors.surround}
      />
      <G transform={COURT_TRANSFORM}>
        <CourtDiagram
          layout={layout.court}
          gridOn={flow.gridOn}
          paths={still.paths}
          sprites={sprites}
          tMs={still.tMs}
        />
      </G>
    </>
  );
}

/** The header comes last, so that it covers whatever extends above the court's view. */
export function FrameForeground({
  flow,
  layout,
  still,
  caption,
}: FrameProps): ReactElement {
  return (
    <>
      <G transform={COURT_TRANSFORM}>
        <AnnotationShapes
          layout={layout.court}
          annotations={still.annotations}
        />
      </G>
      <ExportHeader
        width={layout.width}
        title={flow.title}
        subtitle={caption}
      />
    </>
  );
}

export function Frame(props: FrameProps): ReactElement {
  return (
    <>
      <FrameBackground {...props} />
      <FrameForeground {...props} />
    </>
  );
}
