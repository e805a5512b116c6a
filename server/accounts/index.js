import { createPasswords } from './passwords.js';
import { practiceRoute } from './practice-route.js';
import { profileRoutes } from './profile-routes.js';
import { createSessions } from './sessions.js';
import { signInRoutes } from './sign-in-routes.js';
import { loadSigningKey } from './signing-key.js';

export const accounts = {
  routes: [practiceRoute, ...signInRoutes, ...profileRoutes],
  async start(context) {
    const signingKey = await loadSigningKey(context.settings.DATA_DIR);
    return {
      signingKey,
      sessions: createSessions(context, signingKey),
      passwords: createPasswords(context),
    };
  },
};
