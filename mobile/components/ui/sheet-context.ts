import { createContext } from 'react';

/** True inside a sheet, where cards and text inputs need a different colour and a different native component. */
export const IsInSheetContext = createContext(false);
