import { createContext, useContext } from 'react';

export const BackContext = createContext<(() => void) | undefined>(undefined);

/** The way back from this screen. A tab's own screen has none. */
export const useBack = (): (() => void) | undefined => useContext(BackContext);
