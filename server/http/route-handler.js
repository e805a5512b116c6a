import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import compression from 'compression';
import { parseInput } from './input.js';
import { readJsonBody } from './json-body.js';
import { askedLanguage, readerLanguage, translateAll } from './language.js';
import { forbidden } from './refusal.js';
import { PUBLIC } from './roles.js';

// Only for a route that is marked `compressed`: most replies are too small to repay the work.
const compress = promisify(compression());

const perMinute = (name, points) => ({ name, points, seconds: 60 });

// A whole waiting room shares one network address. So malformed requests have a limit of their own,
// and one e-mail address can use only a third of what the others share.
function publicLimits(rateLimits) {
  const limitMalformed = rateLimits.approximate(perMinute('malformed', 600));
  const limitAddress = rateLimits.approximate(perMinute('tries', 200));
  const limitNetwork = rateLimits.approximate(perMinute('attempts', 600));
  return async (route, request) => {
    const input = await readInput(route, request).catch(async error => {
      await limitMalformed(request.ip);
      throw error;
    });
    const email = input.body?.email;
    if (email)
      await limitAddress(createHash('sha256').update(`${request.ip} ${email}`).digest('hex'));
    await limitNetwork(`${request.ip} ${route.path}`);
    return input;
  };
}

async function readInput(route, request) {
  const body = route.body && (await readJsonBody(request));
  return {
    params: parseInput(route.params, request.params),
    query: route.query && parseInput(route.query, request.query),
    body: parseInput(route.body, body),
  };
}

// Every request passes the token, rate limit, role and schema checks, then the route's `handle`.
export function routeHandlers(context) {
  const { rateLimits, sessions } = context;
  const limitSignedIn = rateLimits.approximate(perMinute('requests', 1200));
  const admitPublic = publicLimits(rateLimits);

  async function admitSignedIn(route, request) {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
    const actor = await sessions.actorOf(token, route);
    actor.language ??= askedLanguage(request);
    request.actor = actor;
    await limitSignedIn(actor.id);
    if (!route.roles.includes(actor.role)) throw forbidden();
    return { actor, ...(await readInput(route, request)) };
  }

  return route => async (request, response) => {
    response.setHeader('Cache-Control', 'no-store');
    const input = await (route.roles === PUBLIC ? admitPublic : admitSignedIn)(route, request);
    response.status(route.status ?? 200);
    const reply = await route.handle(context, { ...input, request, response });
    // A route that `produces` another type has written its own reply.
    if (route.produces) return;
    if (route.compressed) await compress(request, response);
    if (reply === undefined) response.end();
    else response.json(translateAll(readerLanguage(request), reply));
  };
}
