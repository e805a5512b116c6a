import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { matchesEveryWord } from '../../rules/search.js';
import { nameColumns } from '../database/search.js';
import { startPractice } from '../testing/practice.js';
import { addThread, write } from '../testing/threads.js';

const practice = await startPractice();
after(practice.stop);
const desk = await practice.addDesk();

const found = async (person, path, q) =>
  (await person.ok.get(`${path}?q=${encodeURIComponent(q)}`)).items;

test('a short name is found among hundreds that only contain it', async () => {
  const crowd = ['Hannah Phang', 'Ha Thi Phan'].flatMap(name =>
    Array.from({ length: 800 }, () => ({
      role: 'guardian',
      createdAt: new Date(Date.now()),
      ...nameColumns(name),
    })),
  );
  await practice.context.db.insertInto('users').values(crowd).execute();
  await practice.addGuardian({ fullName: 'Ha Phan' });
  await practice.addGuardian({ fullName: 'Han Mai Phang' });
  const first = async q => (await found(desk, '/guardians', q))[0].fullName;
  assert.equal(await first('Ha Phan'), 'Ha Phan');
  assert.equal(await first('phan, hà'), 'Ha Phan');
  assert.equal(await first('han phang'), 'Han Mai Phang');
});

test('every name search ignores the spaces inside a name', async () => {
  const { doctor, family, thread } = await addThread(practice);
  await write(family, thread, 'Hello');
  await practice.addAppointment({ child: family.child, doctor, startsAt: Date.now() });
  const cases = [
    ['Ana De La Cruz', ['delacruz', 'Dela Cruz', 'delacruz ana', 'de la cruz'], ['nadel']],
    ['Ana DeLaCruz', ['de la cruz', 'De La Cruz, Ana', 'dela cruz'], ['la']],
    ['Mary-Jo O Neil', ['maryjo', "o'neil", 'mary jo'], ['joe']],
  ];
  for (const [fullName, hits, misses] of cases) {
    await family.ok.patch(`/children/${family.child.id}`, { fullName });
    for (const q of [...hits, ...misses]) {
      const lists = [
        await found(desk, '/guardians', q),
        await found(doctor, '/patients', q),
        await found(doctor, '/conversations', q),
      ];
      const count = hits.includes(q) ? 1 : 0;
      assert.deepEqual(
        lists.map(items => items.length),
        [count, count, count],
        `${q} for ${fullName}`,
      );
    }
    for (const q of hits) assert.ok(matchesEveryWord([fullName], q), `${q} on a screen`);
  }
});
