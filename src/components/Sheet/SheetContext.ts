import {createContext} from 'react';

interface SheetState {
  /** False while the sheet is still rising. */
  readonly hasOpened: boolean;
  readonly setIsFormDirty: (isDirty: boolean) => void;
}

/** The enclosing sheet, or null outside any sheet. */
export const SheetContext = createContext<SheetState | null>(null);
