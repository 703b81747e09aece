import { useContext } from 'react';
import { DialogsContext } from './overlays/context';

/** `confirm` and `choose` resolve only after their dialog has left the screen. */
export const useDialogs = () => useContext(DialogsContext);
