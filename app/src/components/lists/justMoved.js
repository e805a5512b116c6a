// A press this soon after a row has moved was aimed at whatever was there before.
export const JUST_MOVED_MS = 500;
