import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import expressStaticGzip from 'express-static-gzip';

const WEB_FOLDER = fileURLToPath(new URL('../../web', import.meta.url));

export const isWebAppBuilt = () => existsSync(path.join(WEB_FOLDER, 'index.html'));

const hasHashInName = file => /[0-9a-f]{16,}/.test(path.basename(file));

export function webApp() {
  const router = express.Router();
  // The app's own addresses all lie under /app, apart from the API's.
  router.get(['/', '/app{/*place}'], (request, _response, next) => {
    request.url = '/index.html';
    next();
  });
  router.use(
    expressStaticGzip(WEB_FOLDER, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: {
        setHeaders: (response, file) =>
          response.setHeader(
            'Cache-Control',
            hasHashInName(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      },
    }),
  );
  return router;
}
