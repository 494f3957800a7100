import type {TextStyle} from 'react-native';

export const colors = {
  screen: '#000000',
  header: '#050505',
  sheet: '#0A0A0C',
  card: '#0E0E10',
  control: '#15161B',
  controlRaised: '#202127',
  selected: '#1E080A',
  track: '#2B2C33',
  border: 'rgba(255,255,255,0.08)',
  borderStrong: 'rgba(255,255,255,0.24)',
  headerBorder: 'rgba(255,52,52,0.28)',
  overlay: 'rgba(6,10,12,0.86)',
  backdrop: 'rgba(0,0,0,0.72)',
  /** For fills only: its contrast on black is too low for text. */
  accent: '#C91D24',
  progress: '#E21810',
  primaryBorder: '#FF4229',
  primaryLabel: '#FFE9B8',
  gold: '#F1D48D',
  goldSoft: 'rgba(241,212,141,0.16)',
  teal: '#5EEAD4',
  warning: '#FFB020',
  warningSurface: '#241903',
  error: '#FFB4B8',
  text: '#FFFFFF',
  textSecondary: '#9B9B9B',
  textInverse: '#111111',
} as const;

export type ColorName = keyof typeof colors;

export const primaryGradient = ['#650606', '#C4150F', '#770707'] as const;

export const courtColors = {
  surround: '#0B2227',
  floor: '#123E47',
  area: '#17505B',
  line: '#CFE3E6',
  goal: '#FFFFFF',
  ghost: 'rgba(120,96,108,0.55)',
  markLine: '#7FB0FF',
} as const;

export const pieceColors = {
  red: {fill: '#E5343B', outline: '#FFFFFF', label: '#FFFFFF'},
  blue: {fill: '#2F7DF6', outline: '#0A2B66', label: '#FFFFFF'},
  yellow: {fill: '#FFC933', outline: '#FFFFFF', label: '#111111'},
  free: {fill: '#F4F4F5', outline: '#6B7280', label: '#111111'},
  goalkeeper: {fill: '#2FBF71', outline: '#FFFFFF', label: '#111111'},
} as const;

export const equipmentColors = {
  cone: '#FF8A3D',
  marker: '#FFC933',
  ladder: '#FFC933',
  ball: '#FFFFFF',
  detail: '#111111',
  shadow: 'rgba(0,0,0,0.35)',
} as const;

export const pathColors = {
  pass: colors.gold,
  throughPass: colors.gold,
  run: '#FFFFFF',
  dribble: '#FFFFFF',
  shot: '#FF8A3D',
  winBall: colors.teal,
} as const;

export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 40,
} as const;
export const radii = {sm: 8, md: 12, lg: 18, xl: 24, pill: 999} as const;
export const sizes = {
  touchTarget: 44,
  header: 52,
  button: 52,
  contentMaxWidth: 720,
  sheetMaxWidth: 560,
} as const;
export const breakpoints = {medium: 600, expanded: 960} as const;

export const shadows = {
  header: '0 4px 14px rgba(255,20,20,0.26)',
  primary: '0 2px 18px rgba(255,20,20,0.42)',
  sheet: '0 -6px 28px rgba(255,20,20,0.18)',
} as const;

/** One family for each weight, because Android ignores fontWeight on a custom font. */
export const fonts = {
  regular: 'Nunito-Regular',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
  wordmark: 'Nunito-BlackItalic',
} as const;

export const MAX_FONT_SCALE = 1.3;

export const typography = {
  display: {fontFamily: fonts.black, fontSize: 28, lineHeight: 36},
  title: {fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28},
  heading: {fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24},
  subheading: {fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  bodySmall: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  label: {fontFamily: fonts.extraBold, fontSize: 14, lineHeight: 18},
  labelSmall: {fontFamily: fonts.bold, fontSize: 13, lineHeight: 17},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  micro: {fontFamily: fonts.bold, fontSize: 11, lineHeight: 14},
} as const satisfies Record<string, TextStyle>;

export type TypographyVariant = keyof typeof typography;

export const annotationColors = [
  {name: 'white', value: '#FFFFFF'},
  {name: 'yellow', value: '#FFC933'},
  {name: 'orange', value: '#FF8A3D'},
  {name: 'teal', value: '#5EEAD4'},
  {name: 'pink', value: '#F472B6'},
] as const;
