import {memo, type ReactElement} from 'react';
import Svg, {G} from 'react-native-svg';
import type {CourtLayout, Size} from 'src/domain/court/layout';
import type {PieceAppearance} from 'src/domain/drawing/sprites';
import {equipmentColors, pieceColors} from 'src/theme';
import {getTextPillSize} from './CenteredText';
import {
  BallGlyph,
  BallShadowGlyph,
  ConeGlyph,
  LadderGlyph,
  MarkerGlyph,
  MiniGoalGlyph,
} from './EquipmentGlyphs';
import {NAME_FONT_SIZE_RADII, PlayerGlyph} from './PlayerGlyph';

export type GlyphLayout = Pick<CourtLayout, 'pieceRadius' | 'isRotated'>;

interface Props {
  readonly appearance: PieceAppearance;
  readonly layout: GlyphLayout;
}

// Half the side of a glyph's bounding box, in piece radii.
const HALF_EXTENTS: Partial<Record<PieceAppearance['type'], number>> = {
  ball: 0.6,
  ballShadow: 0.6,
  ladder: 2.5,
};
const DEFAULT_HALF_EXTENT = 1.45;
const NAMED_HALF_EXTENT = 2.4;
/** Stands for the widest initials when a name tag is measured. */
const WIDEST_INITIALS = 'GK ';

/** Returns the even-sided box, centred on the origin, that contains the glyph. */
export function getGlyphSize(
  {type, name}: PieceAppearance,
  pieceRadius: number,
): Size {
  const halfHeight =
    pieceRadius *
    (name ? NAMED_HALF_EXTENT : (HALF_EXTENTS[type] ?? DEFAULT_HALF_EXTENT));
  const nameWidth = name
    ? getTextPillSize(
        WIDEST_INITIALS + name,
        pieceRadius * NAME_FONT_SIZE_RADII,
      ).width
    : 0;
  return {
    width: 2 * Math.ceil(Math.max(halfHeight, nameWidth / 2)),
    height: 2 * Math.ceil(halfHeight),
  };
}

function renderEquipment({type, team}: PieceAppearance): ReactElement | null {
  switch (type) {
    case 'ball':
      return <BallGlyph />;
    case 'ballShadow':
      return <BallShadowGlyph />;
    case 'cone':
      return (
        <ConeGlyph
          color={team ? pieceColors[team].fill : equipmentColors.cone}
        />
      );
    case 'marker':
      return (
        <MarkerGlyph
          color={team ? pieceColors[team].fill : equipmentColors.marker}
        />
      );
    case 'miniGoal':
      return <MiniGoalGlyph />;
    case 'ladder':
      return <LadderGlyph />;
    default:
      return null;
  }
}

/** Draws any piece as SVG elements centred on the origin. */
export function PieceGlyph({appearance, layout}: Props): ReactElement {
  const equipment = renderEquipment(appearance);
  if (!equipment) {
    return (
      <PlayerGlyph appearance={appearance} pieceRadius={layout.pieceRadius} />
    );
  }
  const turnsWithCourt =
    appearance.type === 'miniGoal' || appearance.type === 'ladder';
  const rotationDegrees = turnsWithCourt
    ? appearance.rotationDegrees + (layout.isRotated ? 90 : 0)
    : 0;
  return (
    <G transform={`rotate(${rotationDegrees}) scale(${layout.pieceRadius})`}>
      {equipment}
    </G>
  );
}

/** A glyph in an Svg of its own. Its props are flat, so it renders again only when the drawing changes. */
export const PieceImage = memo(function PieceImageView({
  pieceRadius,
  isRotated,
  ...appearance
}: PieceAppearance & GlyphLayout): ReactElement {
  const {width, height} = getGlyphSize(appearance, pieceRadius);
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      <PieceGlyph appearance={appearance} layout={{pieceRadius, isRotated}} />
    </Svg>
  );
});
