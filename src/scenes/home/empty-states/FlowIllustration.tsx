import type {ReactElement} from 'react';
import Svg, {G} from 'react-native-svg';
import {CourtMarkings} from 'src/components/Court/CourtMarkings';
import {BallGlyph} from 'src/components/Court/EquipmentGlyphs';
import {PathArrow} from 'src/components/Court/PathArrow';
import {PieceGlyph} from 'src/components/Court/PieceGlyph';
import {computeCourtLayout} from 'src/domain/court/layout';
import type {PieceAppearance} from 'src/domain/drawing/sprites';

// Lengths and positions are in the units of the view box.
const VIEW_BOX_SIZE = 190;
const STROKE_WIDTH = 1.7;
const LAYOUT = computeCourtLayout({
  width: VIEW_BOX_SIZE,
  height: VIEW_BOX_SIZE,
  viewRange: 'half',
  minPieceRadius: 11,
});
const PLAYER: PieceAppearance = {
  type: 'attacker',
  team: 'red',
  name: null,
  number: 7,
  pinned: false,
  rotationDegrees: 0,
};
/** A quarter of an ellipse, from the player to the ball. */
const RUN_POINTS = Array.from({length: 17}, (_, index) => {
  const angle = ((index / 16) * Math.PI) / 2;
  return {x: 111 - 55 * Math.cos(angle), y: 129 - 52 * Math.sin(angle)};
});
const SHOT_POINTS = [
  {x: 117, y: 68},
  {x: 95, y: 18},
];

/** A player runs on to the ball and shoots. */
export function FlowIllustration({
  size,
}: {
  readonly size: number;
}): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
      <CourtMarkings layout={LAYOUT} />
      <PathArrow type="run" points={RUN_POINTS} unit={STROKE_WIDTH} />
      <PathArrow type="shot" points={SHOT_POINTS} unit={STROKE_WIDTH} />
      <G transform="translate(56 143)">
        <PieceGlyph appearance={PLAYER} layout={LAYOUT} />
      </G>
      <G transform={`translate(121 77) scale(${LAYOUT.pieceRadius})`}>
        <BallGlyph />
      </G>
    </Svg>
  );
}
