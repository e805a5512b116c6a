import { TOTP } from 'otpauth';

export const AUTHENTICATOR_STEP = 30_000;

// What an authenticator app shows now, or so many steps from now.
export const authenticatorCodeOf = (secret, steps = 0) =>
  new TOTP({ secret }).generate({ timestamp: Date.now() + steps * AUTHENTICATOR_STEP });
