// The code with which the server closes a socket whose session has ended.
export const SIGNED_OUT = 4401;
