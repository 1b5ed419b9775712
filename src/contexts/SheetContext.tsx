import { createContext } from 'react';

/** Registers an open sheet, and returns the function to call when it closes. */
export const SheetContext = createContext<(() => () => void) | null>(null);
