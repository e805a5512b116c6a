// What a family's zip holds: all that its guardian can see in the app, and nothing else.
import { createReadStream, existsSync } from 'node:fs';
import { Readable } from 'node:stream';
import { sql } from 'kysely';
import { EXTENSIONS } from '../../rules/files.js';
import { msg } from '../../rules/text.js';
import { hideOthersContacts } from '../access/contacts.js';
import { listHistoryOf } from '../children/list-changes.js';
import { translate, translateAll } from '../http/language.js';
import { accountView, findUser } from '../users/users.js';
import { appointmentView, selectAppointments } from '../appointments/view.js';
import { openingView, selectChartOpenings } from '../children/chart-openings.js';
import { childrenOf, profileView } from '../children/children.js';
import { pathOfFile } from '../files/disk.js';
import { followUpView, openFollowUpsOf } from '../follow-ups/view.js';
import { listAccess } from '../invitations/lists.js';
import { selectConversations } from '../messages/view.js';
import { recordView, selectChart } from '../records/view.js';
import { createNamer } from './names.js';
import { readmeIn } from './readme.js';

const MESSAGES_AT_ONCE = 500;

// One lost file must not keep a family from all the rest.
const MISSING_FILE = msg("This file is missing from the clinic's server. Please tell the clinic.");

const photosOfVisit = sql`(
  select coalesce(json_agg(json_build_object('key', key, 'mime', mime)), '[]')
  from files where key = any(a.photo_keys))`;

const asJson = value => JSON.stringify(value, null, 2);
const textEntry = (name, text) => ({
  name,
  stream: Readable.from(text, { objectMode: false }),
  compress: true,
});

async function* messagesOf(db, thread) {
  for (let seq = 0; seq < thread.lastSeq; seq += MESSAGES_AT_ONCE) {
    yield* await db
      .selectFrom('messages')
      .innerJoin('users', 'users.id', 'messages.senderId')
      .leftJoin('files', 'files.key', 'messages.attachmentKey')
      .select(['fullName as from', 'body', 'writtenAt', 'sentAt', 'readAt', 'seq', 'key', 'mime'])
      .where('conversationId', '=', thread.id)
      .where(eb => eb.between('seq', seq + 1, seq + MESSAGES_AT_ONCE))
      .orderBy('seq')
      .execute();
  }
}

async function* jsonList(items, view) {
  let separator = '';
  yield '[';
  for await (const item of items) {
    yield `${separator}\n${asJson(view(item))}`;
    separator = ',';
  }
  yield '\n]\n';
}

// `listFile(folder, title, file)` gives the name under which that file will be in the zip.
async function* childEntries(db, actor, child, { language, nameIn, listFile }) {
  const folder = nameIn('children', child.fullName);
  const listEntry = (name, rows, view) => textEntry(`${folder}/${name}`, jsonList(rows, view));

  const photoFile = db.selectFrom('files').selectAll().where('key', '=', child.photoKey);
  const photo = listFile(folder, 'photo', await photoFile.executeTakeFirst());
  const profile = await profileView(db, actor, child);
  const insuranceCard = profile.paperwork
    .flatMap(entry => entry.insuranceCard ?? [])
    .map(({ fileKey, mime }) =>
      listFile(folder, translate(language, msg('insurance card')), { key: fileKey, mime }),
    );
  yield textEntry(`${folder}/profile.json`, asJson({ ...profile, photo, insuranceCard }));
  yield textEntry(`${folder}/list-history.json`, asJson(await listHistoryOf(db, child.id)));

  const guardians = translateAll(language, await listAccess(db, actor, child));
  yield textEntry(`${folder}/guardians.json`, asJson(guardians));

  const appointments = selectAppointments(db)
    .select(photosOfVisit.as('photos'))
    .where('a.childId', '=', child.id)
    .orderBy('a.startsAt');
  yield listEntry('visits.json', await appointments.execute(), row => ({
    ...hideOthersContacts(actor, appointmentView(row)),
    photos: row.photos.map(file => listFile(`${folder}/visits`, row.date, file)),
  }));

  yield listEntry('follow-ups.json', await openFollowUpsOf(db, child.id), followUpView);

  const records = selectChart(db, actor, child.id).orderBy('records.seq');
  yield listEntry('records.json', await records.execute(), row => ({
    ...recordView(row),
    file: listFile(`${folder}/records`, row.title, { key: row.fileKey, mime: row.fileMime }),
    moreFiles: row.moreFiles.map(({ fileKey, mime }) =>
      listFile(`${folder}/records`, row.title, { key: fileKey, mime }),
    ),
  }));

  const openings = await selectChartOpenings(db, child.id).execute();
  yield listEntry('chart-openings.json', openings, openingView);

  const threads = selectConversations(db)
    .where('c.childId', '=', child.id)
    .where('lastSeq', '>', 0);
  for (const thread of await threads.execute()) {
    const title =
      thread.doctorName ??
      translate(language, msg('Front desk, {{clinic}}', { clinic: thread.clinicName }));
    const messageView = ({ key, mime, ...message }) => ({
      ...message,
      picture: listFile(`${folder}/messages`, `${message.seq} ${title}`, { key, mime }),
    });
    const name = nameIn(`${folder}/messages`, title, '.json');
    yield textEntry(name, jsonList(messagesOf(db, thread), messageView));
  }
}

// Each entry must be read to its end before the next is asked for.
export async function* familyEntries({ db, settings }, actor, language) {
  const nameIn = createNamer();
  const files = [];
  function listFile(folder, title, file) {
    if (!file?.key) return null;
    const name = nameIn(folder, title, EXTENSIONS[file.mime]);
    files.push({ name, key: file.key });
    return name;
  }

  yield textEntry('README.txt', readmeIn(language));
  yield textEntry('account.json', asJson(accountView(await findUser(db, actor.id))));
  for (const child of await childrenOf(db, actor.id)) {
    yield* childEntries(db, actor, child, { language, nameIn, listFile });
  }
  for (const { name, key } of files) {
    const stored = pathOfFile(settings.DATA_DIR, key);
    if (existsSync(stored)) yield { name, stream: createReadStream(stored), compress: false };
    else yield textEntry(`${name}.missing.txt`, `${translate(language, MISSING_FILE)}\n`);
  }
}
