import type {ReactElement} from 'react';
import {G} from 'react-native-svg';
import type {CourtLayout} from 'src/domain/court/layout';
import {getSpritePose, type Sprite} from 'src/domain/drawing/sprites';
import type {VisiblePath} from 'src/domain/drawing/visiblePaths';
import type {Annotation} from 'src/domain/flow/types';
import {ActionPaths} from './ActionPaths';
import {AnnotationShapes} from './AnnotationShapes';
import {CourtMarkings} from './CourtMarkings';
import {PieceGlyph} from './PieceGlyph';

interface Props {
  readonly layout: CourtLayout;
  readonly gridOn?: boolean;
  readonly paths: readonly VisiblePath[];
  readonly sprites: readonly Sprite[];
  readonly tMs: number;
  readonly annotations?: readonly Annotation[];
}

/** One still frame of the court as SVG elements. It draws outside `layout`, so its parent must clip it. */
export function CourtDiagram({
  layout,
  gridOn,
  paths,
  sprites,
  tMs,
  annotations = [],
}: Props): ReactElement {
  return (
    <>
      <CourtMarkings layout={layout} gridOn={gridOn} />
      <ActionPaths layout={layout} paths={paths} />
      {sprites.map(({key, appearance, motion}) => {
        const {x, y, scale, opacity} = getSpritePose(motion, layout, tMs);
        return (
          opacity > 0 && (
            <G key={key} transform={`translate(${x} ${y}) scale(${scale})`}>
              <PieceGlyph appearance={appearance} layout={layout} />
            </G>
          )
        );
      })}
      <AnnotationShapes layout={layout} annotations={annotations} />
    </>
  );
}
