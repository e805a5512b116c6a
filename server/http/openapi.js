import * as z from 'zod';
import { PUBLIC } from './roles.js';

const json = schema => ({ 'application/json': { schema } });

const failure = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'Error' });

const oneFile = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

function requestBody({ body, consumes }) {
  if (consumes) return { content: { [consumes]: { schema: oneFile } } };
  return body && { content: json(body) };
}

function operation(route) {
  const { status = 200, produces = 'application/json' } = route;
  const isPublic = route.roles === PUBLIC;
  const types = [202, 204].includes(status) ? [] : [produces].flat();
  return {
    method: route.method.toLowerCase(),
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    description: isPublic ? 'Needs no token.' : `Roles: ${route.roles.join(', ')}.`,
    tags: [route.path.split('/')[1]],
    security: isPublic ? [] : [{ token: [] }],
    request: { params: route.params, query: route.query, body: requestBody(route) },
    responses: {
      [status]: {
        description: 'Done.',
        content: Object.fromEntries(types.map(type => [type, { schema: {} }])),
      },
      default: { description: 'Refused.', content: json(failure) },
    },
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
    handle: () => (description ??= describeApi(allRoutes(), version)),
  };
}
