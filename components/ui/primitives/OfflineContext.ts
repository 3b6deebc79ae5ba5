import { createContext } from 'react';

/** True while the server is unreachable. Provided once, at the root of the app. */
export const OfflineContext = createContext(false);
