import { createContext } from 'react';

// { enabled, setEnabled }, or null where there is no gate.
export const UnlockContext = createContext(null);
