// A pause, a buzz, a pause and a buzz, in milliseconds.
export const VIBRATION = [0, 400, 200, 400];

// The notifications that a family must not miss with the phone in a pocket.
export const vibrates = tag => /^(come_in|next|ready):/.test(tag);
