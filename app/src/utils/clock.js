let offsetMs = 0;

// The server's time in ms: a device whose own clock is wrong must not hide Check in.
export const now = () => Date.now() + offsetMs;

export function setServerTime(serverNow) {
  offsetMs = serverNow - Date.now();
}
