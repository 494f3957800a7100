import {useId, type ReactElement} from 'react';
import {ClipPath, Defs, G, Rect} from 'react-native-svg';
import {CourtDiagram} from 'src/components/Court/CourtDiagram';
import type {CourtLayout} from 'src/domain/court/layout';
import type {Sprite} from 'src/domain/drawing/sprites';
import type {Still} from 'src/domain/export/stills';
import type {Point} from 'src/domain/geometry/point';
import {radii} from 'src/theme';

interface Props extends Point {
  readonly layout: CourtLayout;
  readonly gridOn: boolean;
  readonly sprites: readonly Sprite[];
  readonly still: Still;
}

/** A court diagram clipped to a rounded rectangle, with its top left corner at `x` and `y`. */
export function StillDiagram({
  x,
  y,
  layout,
  gridOn,
  sprites,
  still,
}: Props): ReactElement {
  const clipId = useId();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={layout.width} height={layout.height} rx={radii.lg} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <CourtDiagram
          {...still}
          layout={layout}
          gridOn={gridOn}
          sprites={sprites}
        />
      </G>
    </G>
  );
}
