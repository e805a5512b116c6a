import { STATUS_CODES } from 'node:http';
import * as z from 'zod';
import { errorReply, repliesByStatus } from './replies.js';
import { PUBLIC } from './roles.js';

const json = schema => ({ 'application/json': { schema } });

const binary = { type: 'string', format: 'binary' };
const oneFile = { type: 'object', required: ['file'], properties: { file: binary } };

function requestBody({ body, consumes }) {
  if (consumes) return { required: true, content: { [consumes]: { schema: oneFile } } };
  // A missing body is read as `{}`.
  return body && { required: !body.safeParse({}).success, content: json(body) };
}

function responses(route) {
  const downloads = [route.produces ?? []].flat().map(type => [type, { schema: binary }]);
  const contentOf = schema =>
    schema ? json(schema) : route.produces && Object.fromEntries(downloads);
  const successes = Object.entries(repliesByStatus(route)).map(([status, schema]) => [
    status,
    { description: STATUS_CODES[status], content: contentOf(schema) },
  ]);
  return {
    ...Object.fromEntries(successes),
    default: { description: 'Refused', content: json(errorReply) },
  };
}

function operation(route) {
  const isPublic = route.roles === PUBLIC;
  return {
    method: route.method.toLowerCase(),
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    description: isPublic ? 'Needs no account.' : `Roles: ${route.roles.join(', ')}.`,
    tags: [route.path.split('/')[1]],
    security: isPublic && !route.hasOwnToken ? [] : [{ token: [] }],
    request: { params: route.params, query: route.query, body: requestBody(route) },
    responses: responses(route),
  };
}

// The API as OpenAPI, from the schemas that validate it.
async function describeApi(routes, version) {
  const { OpenApiGeneratorV31 } = await import('@asteasolutions/zod-to-openapi');
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'token',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map(route => ({ type: 'route', route: operation(route) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Pediatric Telemedicine', version },
  });
}

export function openApiRoute(allRoutes, version) {
  let description;
  return {
    method: 'GET',
    path: '/openapi.json',
    summary: 'Describe this API',
    roles: PUBLIC,
    reply: z.looseObject({ openapi: z.string() }),
    handle: () => (description ??= describeApi(allRoutes(), version)),
  };
}
