// On a phone the call's audio session keeps the screen on.
export function requestWakeLock() {}

export function keepScreenOn() {}
