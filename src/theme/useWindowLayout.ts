import {useWindowDimensions} from 'react-native';
import {breakpoints} from 'src/theme';

export interface WindowLayout {
  readonly width: number;
  readonly height: number;
  readonly isLandscape: boolean;
  readonly isTablet: boolean;
  /** The number of columns in a list of cards. */
  readonly columnCount: number;
}

export function useWindowLayout(): WindowLayout {
  const {width, height} = useWindowDimensions();
  return {
    width,
    height,
    isLandscape: width > height,
    isTablet: Math.min(width, height) >= breakpoints.medium,
    columnCount:
      1 +
      Object.values(breakpoints).filter(minWidth => width >= minWidth).length,
  };
}
