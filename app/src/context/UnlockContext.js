import { createContext } from 'react';

// { enabled, setEnabled, locked }, or null where there is no gate.
export const UnlockContext = createContext(null);
