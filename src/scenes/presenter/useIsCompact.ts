import {useWindowLayout} from 'src/theme/useWindowLayout';

/** True on a phone in landscape, where there is height for only one row beside the court. */
export function useIsCompact(): boolean {
  const {isLandscape, isTablet} = useWindowLayout();
  return isLandscape && !isTablet;
}
