import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '../subjects.js';
import { startPractice } from '../testing/practice.js';

test('the description holds every route, with the limits that its schemas enforce', async t => {
  const practice = await startPractice();
  t.after(practice.stop);
  const { paths } = await practice.stranger.ok.get('/openapi.json');
  assert.equal(Object.values(paths).flatMap(Object.keys).length, routes.length);
  const signUp = paths['/auth/signup'].post.requestBody.content['application/json'].schema;
  assert.deepEqual(signUp.required, ['fullName', 'email', 'password']);
  assert.equal(signUp.properties.password.minLength, 8);
  assert.equal(paths['/children/{id}'].get.parameters[0].in, 'path');
});
