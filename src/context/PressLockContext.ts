import { createContext } from 'react';

/** True inside a row that is sliding, so that the end of a swipe is never also a press. */
export const PressLockContext = createContext(false);
