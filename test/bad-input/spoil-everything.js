import assert from 'node:assert/strict';
import { frames, routes } from '../../server/subjects.js';
import { startMailbox } from '../../server/testing/mailbox.js';
import { PASSWORD } from '../../server/testing/people.js';
import { startPractice } from '../../server/testing/practice.js';
import { MID_MORNING } from '../../server/testing/queue.js';
import { closeAfter, storageOn } from '../support/databases.js';
import { spoilFrame } from './frames.js';
import { nameOf, spoilRoute } from './routes.js';
import { setScene } from '../support/scene.js';
import { ROUNDS } from './spoilers.js';

// Sends spoiled input to every route and frame, each as a subtest of `t`.
export async function spoilEverything(t, database) {
  const mailbox = await startMailbox();
  closeAfter(t, mailbox.stop);
  const practice = await startPractice({
    storage: await storageOn(t, database),
    now: MID_MORNING,
    variables: { ...mailbox.variables, RATE_LIMIT_FACTOR: '10000' },
  });
  closeAfter(t, practice.stop);
  const faults = t.mock.method(practice.context.log, 'error');
  // Hashing the sample password afresh would take most of the time.
  const { passwords } = practice.context;
  const { hash } = passwords;
  const usualHash = await hash(PASSWORD);
  passwords.hash = async password => (password === PASSWORD ? usualHash : hash(password));
  const otherScene = await setScene(practice);
  const statuses = [];

  for (let round = 0; round < ROUNDS; round += 1) {
    const testRoute = route =>
      t.test(nameOf(route), async () => {
        statuses.push(...(await spoilRoute(practice, route, otherScene, round)));
      });
    // This one runs alone. While it requires an authenticator app, all staff are shut out.
    const settings = routes.find(route => nameOf(route) === 'PATCH /admin/practice');
    await testRoute(settings);
    await Promise.all([
      ...routes.filter(route => route !== settings).map(testRoute),
      ...frames.map(frame =>
        t.test(frame.type, () => spoilFrame(practice, frame, otherScene, round)),
      ),
    ]);
  }

  assert.deepEqual(
    faults.mock.calls.map(call => call.arguments),
    [],
  );
  const accepted = statuses.filter(status => status < 300).length;
  t.diagnostic(`${statuses.length} requests, of which ${accepted} were accepted`);
}
