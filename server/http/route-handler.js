import { parseInput } from './input.js';
import { readJsonBody } from './json-body.js';
import { forbidden } from './refusal.js';
import { PUBLIC } from './roles.js';

// Every request passes the token, rate limit, role and schema checks, then the route's `handle`.
export function routeHandlers(context) {
  const { rateLimits, sessions } = context;
  const limitSignedIn = rateLimits.approximate({ name: 'requests', points: 1200, seconds: 60 });
  const limitPublic = rateLimits.approximate({ name: 'attempts', points: 600, seconds: 60 });

  async function authorize(route, request) {
    if (route.roles === PUBLIC) return limitPublic(request.ip);
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
    const actor = await sessions.actorOf(token);
    await limitSignedIn(actor.id);
    if (!route.roles.includes(actor.role)) throw forbidden();
    return actor;
  }

  return route => async (request, response) => {
    response.setHeader('Cache-Control', 'no-store');
    const actor = await authorize(route, request);
    const body = route.body && (await readJsonBody(request));
    response.status(route.status ?? 200);
    const reply = await route.handle(context, {
      actor,
      params: parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: parseInput(route.body, body),
      request,
      response,
    });
    // A route that `produces` another type has written its own reply.
    if (route.produces) return;
    if (reply === undefined) response.end();
    else response.json(reply);
  };
}
