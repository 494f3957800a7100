import {Portal} from '@gorhom/portal';
import {useEffect, useId, useRef, useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {SHEET_ANIMATION_MS, SheetPanel, type SheetProps} from './SheetPanel';

/**
 * A bottom sheet that renders in the nearest Screen. Its content mounts anew at each opening. Props
 * reach the portal one render late, so keep a text field's state in a component inside the sheet.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const {isOpen} = props;
  const sheetId = useId();
  const [isClosing, setIsClosing] = useState(false);
  const [opening, setOpening] = useState({isOpen, count: 0});
  // The last open props stay on screen while the sheet closes, whatever happens to their data.
  const lastOpenPropsRef = useRef(props);

  if (opening.isOpen !== isOpen) {
    setOpening({isOpen, count: opening.count + Number(isOpen)});
    setIsClosing(!isOpen);
  }

  useEffect(() => {
    if (isOpen) {
      lastOpenPropsRef.current = props;
    }
  });

  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    Keyboard.dismiss();
    const timeoutId = setTimeout(() => setIsClosing(false), SHEET_ANIMATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isClosing]);

  if (!isOpen && !isClosing) {
    return null;
  }
  return (
    <Portal>
      <SheetPanel
        key={`${sheetId}-${opening.count}`}
        {...(isOpen ? props : lastOpenPropsRef.current)}
        isOpen={isOpen}
      />
    </Portal>
  );
}
