import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { errorHandler, routePatternOf } from './failures.js';
import { healthCheck } from './health.js';
import { notFound } from './refusal.js';
import { routeHandlers } from './route-handler.js';
import { webApp } from './web-app.js';

const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // Photos and PDFs are fetched with the token, then shown from memory.
      imgSrc: ["'self'", 'data:', 'blob:'],
      mediaSrc: ['blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      // PDF.js decodes scans with WebAssembly. It draws on a canvas, so object-src stays 'none'.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      upgradeInsecureRequests: null,
    },
  },
  // The practice's other sites may not be ready for it.
  strictTransportSecurity: { includeSubDomains: false },
});

function limitBrowserFeatures(_request, response, next) {
  response.setHeader('Permissions-Policy', 'camera=(self), microphone=(self), geolocation=()');
  next();
}

const logRequests = log => (request, response, next) => {
  const startedAt = performance.now();
  response.once('finish', () => {
    const ms = Math.round(performance.now() - startedAt);
    log.debug({ place: routePatternOf(request), status: response.statusCode, ms }, 'request');
  });
  next();
};

export function createApi(context, routes) {
  const api = express();
  api.set('etag', false);
  api.disable('x-powered-by');
  const { TRUST_PROXY, WEB_ORIGINS, LOG_LEVEL } = context.settings;
  api.set('trust proxy', TRUST_PROXY);
  if (LOG_LEVEL === 'debug') api.use(logRequests(context.log));
  api.use(securityHeaders, limitBrowserFeatures);
  if (WEB_ORIGINS)
    api.use(cors({ origin: WEB_ORIGINS, exposedHeaders: ['Retry-After', 'Content-Disposition'] }));
  api.get('/health', healthCheck(context.db));
  const handlerOf = routeHandlers(context);
  for (const route of routes) api[route.method.toLowerCase()](route.path, handlerOf(route));
  api.use(webApp());
  api.use(() => {
    throw notFound('address');
  });
  api.use(errorHandler(context.log));
  return api;
}
