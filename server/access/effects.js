// The effect of a change as a request stores it, and the same in words. An admin reads it, so it
// holds only a child's initials.
import { isDeepStrictEqual } from 'node:util';
import { formatDate } from '../../rules/clinic-time.js';
import { msg } from '../../rules/text.js';
import { sentences } from '../http/language.js';
import { usesApp } from './families.js';
import { removalView } from './removals.js';

const initialsOf = fullName =>
  fullName
    .split(/\s+/)
    .map(word => `${[...word][0]}.`)
    .join(' ');

// Ids of people are left out: a change that makes an entry gives it a new id each time it is tried.
const factsOf = ({ childId, childName, via, person, email, invitation }) => ({
  childId,
  child: childId && initialsOf(childName),
  via,
  name: person?.fullName ?? null,
  email,
  hasCode: Boolean(invitation?.hasCode),
});

const inFixedOrder = facts =>
  facts
    .map(fact => JSON.stringify(fact))
    .sort()
    .map(text => JSON.parse(text));

export function effectOf({ details, before, after, gained, lost, doubts, removals }) {
  const childNamed = id => (id ? initialsOf(before.charts.get(id).childName) : null);
  const familyOf = (guardianId, childId) =>
    before.people.get(guardianId ?? before.charts.get(childId)?.guardianId);
  const family = familyOf(details.guardianId, details.childId);
  const intoFamily = familyOf(details.intoGuardianId, details.intoChildId);
  const childIds = [details.childId, ...[...gained, ...lost].map(way => way.childId)];
  const chartIds = childIds.map(id => after.charts.get(id)?.chartId);
  return {
    child: childNamed(details.childId),
    intoChild: childNamed(details.intoChildId),
    family: family?.fullName ?? null,
    familyUsesApp: Boolean(family && usesApp(family)),
    intoFamily: intoFamily?.fullName ?? null,
    gained: inFixedOrder(gained.map(factsOf)),
    lost: inFixedOrder(lost.map(factsOf)),
    doubts,
    removed: removals
      .filter(({ childId }) => chartIds.includes(childId))
      .map(removal => ({ ...removalView(removal), child: childNamed(removal.childId) })),
  };
}

export const isSameEffect = isDeepStrictEqual;

// Null for a code that was sent to nobody.
const whoOf = ({ name, email }) => (name && email ? `${name} (${email})` : (name ?? email));

function invitationHeadline({ family, familyUsesApp, gained }) {
  if (!family) return msg('Invite another guardian.');
  if (!familyUsesApp) return msg('Invite {{family}} to the app.', { family });
  const who = whoOf(gained[0]);
  return who
    ? msg(
        '{{family}} is locked out. {{who}}, or anyone with the code, can take over the account.',
        { family, who },
      )
    : msg('{{family}} is locked out. Anyone with the code can take over the account.', { family });
}

const HEADLINES = {
  invitation: invitationHeadline,
  address: ({ family }) => msg('Change the email for {{family}}.', { family }),
  added_parent: () => msg('Add a guardian from an imported list.'),
  removal: ({ family, child }) =>
    msg('Remove {{family}} as a guardian of {{child}}', { family, child }),
  child_merge: ({ child, family, intoChild, intoFamily }) =>
    msg('Merge {{child}} (family of {{family}}) into {{intoChild}} (family of {{intoFamily}}).', {
      child,
      family,
      intoChild,
      intoFamily,
    }),
  family_merge: ({ family, intoFamily }) =>
    msg('Close the entry of {{family}}, and merge it into {{intoFamily}}.', { family, intoFamily }),
  move: ({ child, intoFamily }) =>
    msg('Move {{child}} to the family of {{intoFamily}}.', { child, intoFamily }),
  restore: ({ child, intoFamily }) =>
    msg('Restore {{child}}, whose family deleted its account, to the family of {{intoFamily}}.', {
      child,
      intoFamily,
    }),
  deletion: ({ child }) => msg('Delete {{child}}, who was entered by mistake.', { child }),
};

const DOUBTS = {
  first_names: msg('The first names differ, so these may be two children.'),
  sexes: msg('The sexes differ, so these may be two children.'),
  both_charts: msg('A doctor has written in both charts.'),
};

// One sentence for each person or invitation. Initials end with a period, which also ends it.
function sentencesAbout(ways, sentence) {
  const holders = new Map();
  for (const way of ways.filter(({ childId }) => childId)) {
    const key = JSON.stringify([way.via === 'contact', way.hasCode, whoOf(way)]);
    holders.set(key, { ...way, children: [...(holders.get(key)?.children ?? []), way.child] });
  }
  return [...holders.values()].map(holder => sentence({ ...holder, who: whoOf(holder) }));
}

function gainSentence({ who, children, via, hasCode }) {
  if (via === 'contact') {
    return msg('{{who}} will be listed as a guardian of {{children, list}}', { who, children });
  }
  if (!hasCode) return msg('{{who}} will get access to {{children, list}}', { who, children });
  return who
    ? msg('{{who}}, or anyone with the code, will get access to {{children, list}}', {
        who,
        children,
      })
    : msg('Anyone with the code will get access to {{children, list}}', { children });
}

const lossSentence = ({ who, children }) =>
  msg('{{who}} will no longer be a guardian of {{children, list}}', { who, children });

const removalSentence = ({ fullName, child, removedOn }) =>
  msg('{{name}} was removed as a guardian of {{child}} on {{date}}.', {
    name: fullName,
    child,
    date: formatDate(removedOn),
  });

function linesOf(kind, effect) {
  if (kind === 'removal') return [];
  return [
    ...sentencesAbout(effect.gained, gainSentence),
    ...sentencesAbout(effect.lost, lossSentence),
  ];
}

// `lines` say what is asked and what it does, and `warnings` what should give pause. `summary` is
// all of them. A request made by 2.0.0 opens with the text that it stored.
export function wordsOfRequest({ kind, effect, summary }) {
  const lines = [summary ?? HEADLINES[kind](effect), ...(effect ? linesOf(kind, effect) : [])];
  const warnings = effect
    ? [...effect.doubts.map(doubt => DOUBTS[doubt]), ...effect.removed.map(removalSentence)]
    : [];
  return { summary: sentences(...lines, ...warnings), lines, warnings };
}
