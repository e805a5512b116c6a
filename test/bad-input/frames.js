import assert from 'node:assert/strict';
import { valuePathsIn, sampleOf, shapeOf, withValueAt } from './samples.js';
import { setScene } from '../support/scene.js';
import { BROKEN_JSON, seeded } from './spoilers.js';

// Gives the error frames that the text brought. Frames are answered in order, so the pong comes last.
async function send(socket, text) {
  socket.frames.length = 0;
  socket.socket.send(text);
  socket.send({ type: 'ping' });
  await socket.next('pong');
  const errors = socket.frames.filter(({ type }) => type === 'error');
  for (const { code, message } of errors) {
    assert.ok(message && !['internal', 'unavailable'].includes(code), `${text} gave ${code}`);
  }
  return errors;
}

export async function spoilFrame(practice, { type, roles, schema }, otherScene, round) {
  const { pick, spoilersFor } = seeded(`${type} ${round}`);
  const shape = shapeOf(schema);
  const scene = await setScene(practice);
  const person = scene.people[roles[round % roles.length]];
  const grant = await person.post(`/appointments/${scene.ids.appointments[2]}/call-token`);
  const valid = () => ({
    type,
    ...sampleOf(shape, { ...scene, callToken: grant.body.token }, pick),
  });
  const socket = await person.connect();

  const texts = [['type'], ...valuePathsIn(shape)].flatMap(place =>
    spoilersFor(scene, otherScene).map(spoiler =>
      JSON.stringify(withValueAt(place, spoiler, valid())),
    ),
  );
  let pastSchema = 0;
  for (const text of [...texts, ...BROKEN_JSON]) {
    if ((await send(socket, text))[0]?.code !== 'invalid') pastSchema += 1;
  }
  socket.close();
  assert.ok(pastSchema > 0, 'No frame got past the schema. Add a sample to samples.js.');
}
