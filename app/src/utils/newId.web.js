import { v4 } from 'uuid';

// Browsers offer crypto.randomUUID only over HTTPS.
export const newId = () => v4();
