import type {ReactElement} from 'react';
import Svg, {G, Path} from 'react-native-svg';
import type {PassVerdict} from 'src/domain/check-play/checkPlay';
import {colors} from 'src/theme';

/** Each verdict has its own outline as well as its own colour. Paths fit a circle of radius 1. */
const VERDICT_STYLES: Record<
  PassVerdict,
  {color: string; outline: string; symbol: string}
> = {
  open: {
    color: colors.teal,
    outline: 'M-1 0A1 1 0 0 1 1 0A1 1 0 0 1 -1 0Z',
    symbol: 'M-0.45 0.03L-0.13 0.36L0.46 -0.32',
  },
  risky: {
    color: colors.warning,
    outline: 'M0 -1.05L1.12 0.85H-1.12Z',
    symbol: 'M0 -0.3V0.12M0 0.5V0.51',
  },
  blocked: {
    color: colors.error,
    outline: 'M-0.88 -0.88H0.88V0.88H-0.88Z',
    symbol: 'M-0.38 -0.38L0.38 0.38M0.38 -0.38L-0.38 0.38',
  },
};
const ICON_SIZE = 20;

interface Props {
  readonly verdict: PassVerdict;
}

export function VerdictGlyph({verdict}: Props): ReactElement {
  const {color, outline, symbol} = VERDICT_STYLES[verdict];
  return (
    <G stroke={colors.textInverse} strokeLinecap="round" strokeLinejoin="round">
      <Path d={outline} fill={color} strokeWidth={0.12} />
      <Path d={symbol} fill="none" strokeWidth={0.26} />
    </G>
  );
}

export function VerdictIcon({verdict}: Props): ReactElement {
  return (
    <Svg width={ICON_SIZE} height={ICON_SIZE} viewBox="-1.2 -1.2 2.4 2.4">
      <VerdictGlyph verdict={verdict} />
    </Svg>
  );
}
