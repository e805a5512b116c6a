import express from 'express';
import helmet from 'helmet';
import { sql } from 'kysely';
import { answerFailure } from './failures.js';
import { notFound } from './refusal.js';
import { routeHandlers } from './route-handler.js';
import { webApp } from './web-app.js';

const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // Photos and PDFs are fetched with the token, then shown from memory.
      imgSrc: ["'self'", 'data:', 'blob:'],
      frameSrc: ['blob:'],
      mediaSrc: ['blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      upgradeInsecureRequests: null,
    },
  },
});

export function createApi(context, routes) {
  const api = express();
  api.set('etag', false);
  api.disable('x-powered-by');
  api.use(securityHeaders);
  api.get('/health', async (_request, response) => {
    await sql`select 1`.execute(context.db);
    response.json({ status: 'ok' });
  });
  const handlerOf = routeHandlers(context);
  for (const route of routes) api[route.method.toLowerCase()](route.path, handlerOf(route));
  api.use(webApp());
  api.use(() => {
    throw notFound('address');
  });
  api.use(answerFailure(context.log));
  return api;
}
