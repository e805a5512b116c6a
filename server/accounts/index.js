import { HOUR } from '../../rules/calendar.js';
import { codeRoutes } from './code-routes.js';
import { createCodes, forgetOldCodes } from './codes.js';
import { credentialRoutes } from './credential-routes.js';
import { languageRoutes } from './language-routes.js';
import { createPasswords } from './passwords.js';
import { profileRoutes } from './profile-routes.js';
import { sessionRoutes } from './session-routes.js';
import { createSessions, forgetUnusedSessions } from './sessions.js';
import { signInRoutes } from './sign-in-routes.js';
import { loadSigningKey } from './signing-key.js';

export const accounts = {
  routes: [
    ...signInRoutes,
    ...codeRoutes,
    ...profileRoutes,
    ...credentialRoutes,
    ...sessionRoutes,
    ...languageRoutes,
  ],
  jobs: [
    { name: 'forget old codes', everyMs: HOUR, run: ({ db }) => forgetOldCodes(db) },
    { name: 'forget unused tokens', everyMs: HOUR, run: forgetUnusedSessions },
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
