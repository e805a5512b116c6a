import assert from 'node:assert/strict';
import { routes } from '../../server/subjects.js';
import { valuePathsIn, sampleOf, shapeOf, withValueAt } from './samples.js';
import { setScene } from '../support/scene.js';
import { BROKEN_JSON, seeded } from './spoilers.js';

const PARTS = ['params', 'query', 'body'];
const shapes = new Map(
  routes.map(route => [
    route,
    PARTS.filter(part => route[part]).map(part => [part, shapeOf(route[part])]),
  ]),
);

export const nameOf = route => `${route.method} ${route.path}`;

function validInput(route, scene, pick) {
  const input = Object.fromEntries(
    shapes.get(route).map(([part, shape]) => [part, sampleOf(shape, scene, pick)]),
  );
  const ids = scene.ids[route.path.match(/([^/]+)\/:id\b/)?.[1]];
  if (ids) input.params.id = pick(ids);
  return input;
}

const inAddress = value =>
  encodeURIComponent(
    (typeof value === 'string' ? value : `${JSON.stringify(value)}`).toWellFormed(),
  );

function addressOf(route, { params, query = {} }) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value]) => [value].flat().map(each => `${key}=${inAddress(each)}`));
  return `${route.path.replace(/:(\w+)/g, (_, key) => inAddress(params[key]))}?${pairs.join('&')}`;
}

// Whatever is sent, the answer is a success or a refusal in the documented form.
async function send(practice, person, route, input, body = JSON.stringify(input.body)) {
  const address = addressOf(route, input);
  const response = await fetch(practice.url + address, {
    method: route.method,
    headers: { authorization: `Bearer ${person.token}`, 'content-type': 'application/json' },
    body,
  });
  const answer = await response.text();
  const { status } = response;
  // Left on, this would shut the staff out of every later route.
  if (route.path === '/admin/practice') {
    await practice.context.db
      .updateTable('practice')
      .set({ requiresAuthenticator: false })
      .execute();
  }
  const story = `${route.method} ${address.slice(0, 200)} ${String(body).slice(0, 600)} gave ${status} ${answer.slice(0, 200)}`;
  assert.ok(status < 500, story);
  if (status >= 400) {
    const { code, message, fields } = JSON.parse(answer).error;
    assert.ok(code && message && (code !== 'invalid' || fields), story);
  }
  return status;
}

// What was stored must also be readable.
async function readEverything(practice, scene, pick) {
  for (const route of routes.filter(
    ({ method, roles }) => method === 'GET' && roles !== 'public',
  )) {
    await send(practice, scene.people[pick(route.roles)], route, validInput(route, scene, pick));
  }
}

// Sends valid-looking input with one value spoiled, for every value in turn.
export async function spoilRoute(practice, route, otherScene, round) {
  const { pick, spoilersFor } = seeded(`${nameOf(route)} ${round}`);
  const roles = [route.roles].flat();
  const scene = await setScene(practice);
  const sendAs = (input, body) => send(practice, scene.people[pick(roles)], route, input, body);
  const statuses = [];

  for (const [part, shape] of shapes.get(route)) {
    for (const place of valuePathsIn(shape)) {
      for (const spoiler of spoilersFor(scene, otherScene)) {
        const input = withValueAt([part, ...place], spoiler, validInput(route, scene, pick));
        statuses.push(await sendAs(input));
      }
    }
  }
  for (const body of route.method === 'GET' ? [] : BROKEN_JSON) {
    statuses.push(await sendAs(validInput(route, scene, pick), body));
  }
  // The same valid request several times at once, as from a double tap.
  for (const role of roles) {
    const input = validInput(route, scene, pick);
    const sends = [1, 2, 3].map(() => send(practice, scene.people[role], route, input));
    statuses.push(...(await Promise.all(sends)));
  }
  if (route.method !== 'GET') await readEverything(practice, scene, pick);

  assert.ok(
    route.consumes || statuses.some(status => status !== 400),
    'No input got past the schema. Add a sample for the new field to samples.js.',
  );
  return statuses;
}
