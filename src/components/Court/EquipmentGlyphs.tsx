import type {ReactElement} from 'react';
import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {courtColors, equipmentColors} from 'src/theme';

// Each glyph is centred on the origin, and one unit is one piece radius.

const BALL_PANEL_ANGLES_DEGREES = [0, 72, 144, 216, 288];

interface ColorProps {
  readonly color: string;
}

export function BallGlyph(): ReactElement {
  return (
    <G transform="scale(0.5)" fill={equipmentColors.detail}>
      <Circle
        r={1}
        fill={equipmentColors.ball}
        stroke={equipmentColors.detail}
        strokeWidth={0.14}
      />
      <Path d="M0 -0.44L0.42 -0.14L0.26 0.36H-0.26L-0.42 -0.14Z" />
      {BALL_PANEL_ANGLES_DEGREES.map(angle => (
        <Path
          key={angle}
          d="M0 -0.68L0.32 -0.92L0 -1L-0.32 -0.92Z"
          transform={`rotate(${angle})`}
        />
      ))}
    </G>
  );
}

export function BallShadowGlyph(): ReactElement {
  return <Ellipse rx={0.48} ry={0.36} fill={equipmentColors.shadow} />;
}

export function ConeGlyph({color}: ColorProps): ReactElement {
  return (
    <>
      <Path d="M-0.12 -0.72H0.12L0.46 0.48H-0.46Z" fill={color} />
      <Path
        d="M-0.25 -0.26H0.25L0.33 0.04H-0.33Z"
        fill={equipmentColors.ball}
      />
      <Rect
        x={-0.66}
        y={0.44}
        width={1.32}
        height={0.22}
        rx={0.08}
        fill={color}
      />
    </>
  );
}

export function MarkerGlyph({color}: ColorProps): ReactElement {
  return (
    <>
      <Ellipse cy={0.1} rx={0.68} ry={0.4} fill={equipmentColors.shadow} />
      <Ellipse rx={0.66} ry={0.38} fill={color} />
      <Ellipse cy={-0.08} rx={0.2} ry={0.11} fill={equipmentColors.detail} />
    </>
  );
}

/** The mouth faces down at zero rotation. */
export function MiniGoalGlyph(): ReactElement {
  return (
    <G stroke={courtColors.goal} strokeLinecap="round" strokeLinejoin="round">
      <Path
        d="M-0.66 -0.4V0.4M-0.22 -0.4V0.4M0.22 -0.4V0.4M0.66 -0.4V0.4M-1 -0.12H1M-1.05 0.16H1.05"
        fill="none"
        strokeWidth={0.04}
        strokeOpacity={0.6}
      />
      <Path
        d="M-1.1 0.45L-0.95 -0.4H0.95L1.1 0.45"
        fill={courtColors.goal}
        fillOpacity={0.12}
        strokeWidth={0.16}
      />
    </G>
  );
}

export function LadderGlyph(): ReactElement {
  return (
    <Path
      d="M-0.5 -2.3V2.3M0.5 -2.3V2.3M-0.5 -2.1h1M-0.5 -1.4h1M-0.5 -0.7h1M-0.5 0h1M-0.5 0.7h1M-0.5 1.4h1M-0.5 2.1h1"
      fill="none"
      stroke={equipmentColors.ladder}
      strokeWidth={0.13}
      strokeLinecap="round"
    />
  );
}
