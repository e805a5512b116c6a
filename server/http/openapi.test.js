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

test('the description shows replies, repeats and required bodies', async t => {
  const practice = await startPractice();
  t.after(practice.stop);
  const { paths, components } = await practice.stranger.ok.get('/openapi.json');
  const { requestBody, responses } = paths['/appointments'].post;
  assert.equal(requestBody.required, true);
  for (const status of [200, 201]) {
    const { schema } = responses[status].content['application/json'];
    assert.equal(schema.$ref, '#/components/schemas/Appointment');
  }
  assert.ok(components.schemas.Appointment.required.includes('startsAt'));
  assert.equal(paths['/conversations/{id}/read'].post.requestBody.required, false);
  assert.equal(paths['/auth/logout'].post.responses[204].content, undefined);
  assert.doesNotMatch(JSON.stringify(paths), /"schema":\{\}/);
});
