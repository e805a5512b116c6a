import { parseInput } from './input.js';
import { readJsonBody } from './json-body.js';
import { forbidden } from './refusal.js';
import { PUBLIC } from './roles.js';

// The one way in: token, rate, role, schemas, then the subject's function.
export function routeHandlers(context) {
  const { rateLimits, sessions } = context;
  const spendSignedIn = rateLimits.perTime({ name: 'requests', points: 1200, seconds: 60 });
  const spendPublic = rateLimits.perTime({ name: 'attempts', points: 600, seconds: 60 });

  async function admit(route, request) {
    if (route.roles === PUBLIC) return spendPublic(request.ip);
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
    const actor = await sessions.actorOf(token);
    await spendSignedIn(actor.id);
    if (!route.roles.includes(actor.role)) throw forbidden();
    return actor;
  }

  return route => async (request, response) => {
    response.setHeader('Cache-Control', 'no-store');
    const actor = await admit(route, request);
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
