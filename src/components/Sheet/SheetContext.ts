import {createContext} from 'react';

/** The state of the enclosing sheet, or null outside any sheet. */
export const SheetContext = createContext<'opening' | 'open' | null>(null);
