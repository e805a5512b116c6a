import { createStore } from 'zustand/vanilla';

// Counts the changes made on this device. A list that is held still lets these through.
export const ownChanges = createStore(() => 0);

export const noteOwnChange = () => ownChanges.setState(count => count + 1);
