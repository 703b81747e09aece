import { createContext } from 'react';

export const LayersContext = createContext(null);

/** `{ confirm, choose }`. */
export const DialogsContext = createContext(null);

/** The element of the dialog being asked, which the topmost layer draws. */
export const OpenDialogContext = createContext(null);
