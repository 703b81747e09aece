import { createContext } from 'react';

// As contexts, these let a keystroke render rows without rendering the list around them.
export const LatestSearchContext = createContext(null);
export const DeferredSearchContext = createContext(null);

/** One row's `{ contact, title, subtitle }`. The last two are snippet segments. */
export const ResultContext = createContext(null);
