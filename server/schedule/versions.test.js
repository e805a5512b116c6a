import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/client.js';
import { startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(practice.stop);

test('of two devices that save the same version of the hours, one is refused', async () => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  const path = `/doctors/${doctor.id}/availability`;
  const { blocks, version } = await doctor.ok.get(path);
  const replies = await Promise.all(
    [doctor, desk].map((person, index) => person.put(path, { blocks: [blocks[index]], version })),
  );
  const winner = replies.findIndex(reply => reply.status === 200);
  assertRefused(replies[1 - winner], 409, 'changed');
  const saved = await desk.ok.get(path);
  assert.deepEqual(saved.blocks, [blocks[winner]]);
  await desk.ok.put(path, { blocks, version: saved.version });
});
