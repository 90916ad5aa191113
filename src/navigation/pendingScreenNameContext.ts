import {createContext} from 'react';

/** The name of the screen that an incoming link opens after sign-in. */
export const PendingScreenNameContext = createContext<string | undefined>(undefined);
