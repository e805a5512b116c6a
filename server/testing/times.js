// Starts them all at once.
export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
