// A browser cannot ask for the device's unlock.
export const UnlockGate = ({ children }) => children;
