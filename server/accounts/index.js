import { HOUR, MINUTE } from '../../rules/calendar.js';
import { codeRoutes } from './code-routes.js';
import { createCodes, forgetOldCodes } from './codes.js';
import { credentialRoutes } from './credential-routes.js';
import { languageRoutes } from './language-routes.js';
import { createPasswords } from './passwords.js';
import { profileRoutes } from './profile-routes.js';
import { sessionRoutes } from './session-routes.js';
import { createSessions, endIdleSessions, forgetUnusedSessions } from './sessions.js';
import { signInRoutes } from './sign-in-routes.js';
import { loadSigningKey } from './signing-key.js';
import { staffRoutes } from './staff-routes.js';

export const accounts = {
  routes: [
    ...signInRoutes,
    ...codeRoutes,
    ...profileRoutes,
    ...credentialRoutes,
    ...sessionRoutes,
    ...languageRoutes,
    ...staffRoutes,
  ],
  jobs: [
    { name: 'forget old codes', everyMs: HOUR, run: ({ db }) => forgetOldCodes(db) },
    { name: 'forget unused tokens', everyMs: HOUR, run: forgetUnusedSessions },
    { name: 'end idle sessions', everyMs: MINUTE, run: endIdleSessions },
  ],
  async start(context) {
    const signingKey = await loadSigningKey(context.settings.DATA_DIR);
    return {
      signingKey,
      sessions: createSessions(context, signingKey),
      passwords: createPasswords(context),
      codes: createCodes(context, signingKey),
    };
  },
};
