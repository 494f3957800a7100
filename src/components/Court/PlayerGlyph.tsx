import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {hasRoomForText} from 'src/domain/court/layout';
import type {PieceAppearance} from 'src/domain/drawing/sprites';
import {PIN_BADGE_OFFSET} from 'src/domain/editor/hitTest';
import {useTranslation} from 'src/i18n';
import {formatPieceInitials} from 'src/i18n/flowLabels';
import type {Translate} from 'src/i18n/types';
import {colors, equipmentColors, pieceColors} from 'src/theme';
import {CenteredText, TextPill} from './CenteredText';

// Sizes are in piece radii.

const PIN_BADGE_RADIUS = 0.55;
const PIN_SHAPE =
  'M-0.2 -0.32h0.4v0.08h-0.06v0.24l0.12 0.12v0.06h-0.22v0.2h-0.08v-0.2h-0.22v-0.06l0.12 -0.12v-0.24h-0.06Z';
export const NAME_FONT_SIZE_RADII = 0.76;
const NAME_CENTER_Y = 1.75;

interface Props {
  readonly appearance: PieceAppearance;
  readonly pieceRadius: number;
}

function formatNameTag(t: Translate, appearance: PieceAppearance): string {
  return `${formatPieceInitials(t, appearance)} ${appearance.name ?? ''}`.trim();
}

/** The attacking goalkeeper wears red, so that the two goalkeepers can be told apart. */
function getColorKey({type, team}: PieceAppearance): keyof typeof pieceColors {
  if (type === 'goalkeeper') {
    return team === 'red' ? 'red' : 'goalkeeper';
  }
  return type === 'free' ? 'free' : (team ?? 'free');
}

export function PlayerGlyph({appearance, pieceRadius}: Props): ReactElement {
  const t = useTranslation();
  const {fill, outline, label} = pieceColors[getColorKey(appearance)];
  const initials = formatPieceInitials(t, appearance);
  const body = (
    <Circle
      r={pieceRadius * 0.95}
      fill={fill}
      stroke={outline}
      strokeWidth={pieceRadius * 0.12}
    />
  );
  if (!hasRoomForText({pieceRadius})) {
    return body;
  }
  return (
    <>
      <Circle
        cy={pieceRadius * 0.14}
        r={pieceRadius * 1.03}
        fill={equipmentColors.shadow}
      />
      {body}
      <CenteredText
        x={0}
        y={0}
        text={initials}
        fontSize={pieceRadius * (initials.length > 1 ? 0.92 : 1.1)}
        color={label}
      />
      {Boolean(appearance.name) && (
        <TextPill
          x={0}
          y={pieceRadius * NAME_CENTER_Y}
          text={formatNameTag(t, appearance)}
          fontSize={pieceRadius * NAME_FONT_SIZE_RADII}
          color={colors.text}
        />
      )}
      {appearance.pinned && (
        <G
          testID="pin-badge"
          transform={`scale(${pieceRadius}) translate(${PIN_BADGE_OFFSET.x} ${PIN_BADGE_OFFSET.y})`}>
          <Circle r={PIN_BADGE_RADIUS} fill={colors.gold} />
          <Path d={PIN_SHAPE} fill={colors.textInverse} />
        </G>
      )}
    </>
  );
}
