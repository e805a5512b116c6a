import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { msg } from '../../rules/text.js';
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

const firstSegmentOf = path => path.split('/', 2)[1]?.toLowerCase();

// Express tries its routes one by one, so a request meets only those that start as it does.
function routerOf(routes, handlerOf) {
  const routers = new Map();
  for (const route of routes) {
    const segment = firstSegmentOf(route.path);
    if (!routers.has(segment)) routers.set(segment, express.Router());
    routers.get(segment)[route.method.toLowerCase()](route.path, handlerOf(route));
  }
  return (request, response, next) => {
    const router = routers.get(firstSegmentOf(request.path));
    return router ? router(request, response, next) : next();
  };
}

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
  api.get('/health', healthCheck(context));
  api.use(routerOf(routes, routeHandlers(context)));
  api.use(webApp());
  api.use(() => {
    throw notFound(msg('This page could not be found.'));
  });
  api.use(errorHandler(context.log));
  return api;
}
