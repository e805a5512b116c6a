// A staff screen in a browser is signed out after this long without input, unless the server is set
// to another time.
export const IDLE_MINUTES = 30;

// The browser tells the server of input at most this often.
export const ACTIVITY_REPORT_MS = 30_000;
