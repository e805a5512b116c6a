import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as z from 'zod';
import { routes } from '../subjects.js';
import { checkReply, findRoute } from '../testing/check-reply.js';
import { startPractice } from '../testing/practice.js';
import { repliesByStatus } from './replies.js';

const nameOf = route => `${route.method} ${route.path}`;

test('every route that answers JSON declares its reply', () => {
  const answersJson = route => !route.produces && ![202, 204].includes(route.status);
  assert.deepEqual(routes.filter(route => answersJson(route) && !route.reply).map(nameOf), []);
});

test('every object in a reply is strict', () => {
  const isLoose = node =>
    typeof node === 'object' &&
    node !== null &&
    ((node.type === 'object' && node.properties && node.additionalProperties !== false) ||
      Object.values(node).some(isLoose));
  const hasLooseReply = route =>
    Object.values(repliesByStatus(route)).some(
      schema => schema && isLoose(z.toJSONSchema(schema, { io: 'input' })),
    );
  assert.deepEqual(routes.filter(hasLooseReply).map(nameOf), ['GET /openapi.json']);
});

test('the test client refuses a reply that does not fit, naming the route and the field', async t => {
  const practice = await startPractice();
  t.after(practice.stop);
  t.mock.method(findRoute('GET', '/practice'), 'handle', () => ({ signInByCode: 1, secret: 'x' }));
  await assert.rejects(
    practice.stranger.get('/practice?any=query'),
    /GET \/practice answered 200[^]*"secret"[^]*signInByCode/,
  );
});

test('an undeclared status or body fails the check', () => {
  const signOut = findRoute('POST', '/auth/logout');
  checkReply(signOut, 204, undefined);
  assert.throws(() => checkReply(signOut, 200, undefined), /otherReplies/);
  assert.throws(() => checkReply(signOut, 204, {}), /has no `reply`/);
  assert.throws(() => checkReply(signOut, 400, { error: { code: 'invalid' } }), /error\.message/);
});
