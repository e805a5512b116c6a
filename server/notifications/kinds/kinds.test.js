import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES, translate, translateAll } from '../../http/language.js';
import { composeMail } from '../mailing.js';
import { noticeView } from '../notice-view.js';
import { KINDS } from './index.js';

const slot = {
  startsAt: '2027-03-03T15:00:00Z',
  timezone: 'America/New_York',
  type: 'clinic',
  childName: 'Mia',
  doctorName: 'Dr. Okafor',
  clinicName: 'Riverside',
};

const FACTS = {
  ...slot,
  previous: slot,
  offer: slot,
  siblings: [],
  alongWith: [],
  senderName: 'Sam',
  personName: 'Robin',
  change: 'added',
  request: { summary: 'Move Mia to another family.' },
  minutes: 20,
  dueOn: '2027-04-01',
  childId: 'c',
  appointmentId: 'a',
  conversationId: 't',
  recordId: 'r',
  followUpId: 'f',
};

// Between them, these lead to each wording that a kind has.
const VARIANTS = [
  {},
  { type: 'video', byClinic: true, isCorrected: true, doctorLeft: true, isQueued: true },
  { siblings: [slot], alongWith: [slot], recordIds: ['r', 's'] },
  { previous: { ...slot, startsAt: '2027-03-03T16:00:00Z' }, byClinic: true },
  { previous: { ...slot, startsAt: '2027-03-04T16:00:00Z' } },
  { previous: { ...slot, startsAt: '2027-03-04T16:00:00Z', timezone: 'America/Chicago' } },
  { previous: { ...slot, doctorName: 'Dr. Haddad' } },
  { previous: { ...slot, clinicName: 'Hillside' } },
  ...['removed', 'left', 'merged', 'corrected', 'lost', 'deleted'].map(change => ({ change })),
];

function textsOf(name, facts, language) {
  const kind = KINDS[name];
  const texts = [];
  if (kind.series) {
    const { title, text } = translateAll(language, noticeView({ kind: name, facts }));
    texts.push(title, text);
  }
  if (kind.say) texts.push(translate(language, kind.say(facts)));
  for (const named of kind.mail ? [true, false] : []) {
    texts.push(...Object.values(composeMail({}, kind, facts, named, language)));
  }
  return texts;
}

for (const name of Object.keys(KINDS)) {
  test(`"${name}" is worded whole in every language`, () => {
    const texts = VARIANTS.flatMap(variant =>
      LANGUAGES.flatMap(language => textsOf(name, { ...FACTS, ...variant }, language)),
    );
    assert.ok(texts.length > 0);
    // A missing value leaves a gap between its neighbors.
    for (const text of texts)
      assert.doesNotMatch(text, /\[object|undefined|null|\{\{|^ | [ .,]| $/m);
  });
}
