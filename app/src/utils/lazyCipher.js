// Only an unsent attachment needs the cipher, so the first screen does not wait for it.
export const loadCipher = () => import('./fileCipher');
