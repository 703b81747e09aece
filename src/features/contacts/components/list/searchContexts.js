import { createContext } from 'react';

// As contexts, these let a keystroke render rows without rendering the list around them.
export const LatestSearchContext = createContext(null);
export const DeferredSearchContext = createContext(null);
