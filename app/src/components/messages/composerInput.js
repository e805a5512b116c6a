// A phone's box grows by itself, and its return key makes a new line.
export const composerInput = () => ({});

export const stepShortcut = () => null;
