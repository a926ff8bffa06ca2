import { createContext } from 'react';

/** True inside a `Sheet`, whose text inputs must report their focus to it. */
export const IsInSheetContext = createContext(false);

/** Counts a sheet as open until the returned function is called. */
export const RegisterOpenSheetContext = createContext<(() => () => void) | null>(null);
