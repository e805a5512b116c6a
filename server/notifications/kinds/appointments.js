import { formatTime } from '../../../rules/clinic-time.js';
import { links } from '../../../rules/links.js';
import { msg } from '../../../rules/text.js';
import { isInClinic } from '../../../rules/visit-type.js';
import {
  appointmentKind,
  appointmentLines,
  when,
  whenBefore,
  where,
  withPlace,
} from './appointment-facts.js';
import { disruptionKinds } from './disruptions.js';

const base = { ...appointmentKind, toggle: 'visits' };

const siblingLines = ({ siblings, timezone }, named) =>
  siblings.map(({ childName: child, startsAt }) => {
    const time = formatTime(startsAt, timezone);
    return named
      ? msg('Then: {{child}} at {{time}}', { child, time })
      : msg('Then: the next child at {{time}}', { time });
  });

const hasNewTime = ({ startsAt, previous }) => +new Date(startsAt) !== +new Date(previous.startsAt);
const hasNewDoctor = ({ doctorName, previous }) => doctorName !== previous.doctorName;
const hasNewPlace = ({ type, clinicName, previous }) =>
  isInClinic(type) && clinicName !== previous.clinicName;

export const differsFromPrevious = facts =>
  hasNewTime(facts) || hasNewDoctor(facts) || hasNewPlace(facts);

const sentences = (...all) => all.filter(Boolean).join(' ');

const whatChanged = facts =>
  sentences(
    hasNewTime(facts)
      ? `It is now on ${when(facts)}, instead of ${whenBefore(facts)}.`
      : `It is still on ${when(facts)}.`,
    hasNewDoctor(facts) && `${facts.doctorName} takes the place of ${facts.previous.doctorName}.`,
    hasNewPlace(facts) && `It is now at ${where(facts)}.`,
  );

// Only what changed gets an "Instead of".
function movedLines(facts, named) {
  const { childName, doctorName, previous } = facts;
  return [
    named && `For: ${childName}`,
    named && `With: ${doctorName}`,
    hasNewDoctor(facts) && (named ? `Instead of: ${previous.doctorName}` : 'With: another doctor'),
    `When: ${when(facts)}`,
    hasNewTime(facts) && `Instead of: ${when(previous)}`,
    `Where: ${where(facts)}`,
    hasNewPlace(facts) && `Instead of: ${where(previous)}`,
  ];
}

function movedSubject(facts) {
  if (hasNewTime(facts)) return 'Your visit was moved';
  return hasNewDoctor(facts) ? 'Your visit is with another doctor' : 'Your visit has changed';
}

function movedOpening(facts) {
  if (hasNewTime(facts)) {
    return facts.byClinic ? 'The clinic has moved your visit.' : 'Your visit has a new time.';
  }
  return hasNewDoctor(facts)
    ? 'Your visit keeps its time, and is now with another doctor.'
    : 'Your visit keeps its time and its doctor. Please check where it is.';
}

export const appointmentKinds = {
  booked: {
    ...base,
    mail: {
      subject: ({ siblings }) =>
        siblings.length > 0 ? msg('Your visits are booked') : msg('Your visit is booked'),
      opening: ({ siblings }) =>
        siblings.length > 0
          ? msg('Your visits are booked, one after the other.')
          : msg('Your visit is booked.'),
      details: (facts, named) => [...withPlace(facts, named), ...siblingLines(facts, named)],
    },
  },

  reminder: {
    ...base,
    toggle: 'reminders',
    mail: {
      subject: () => msg('A reminder of your visit'),
      opening: () => msg('Your visit is coming up.'),
      details: (facts, named) =>
        [facts, ...facts.alongWith].flatMap((visit, index) =>
          (index === facts.alongWith.length ? withPlace : appointmentLines)(visit, named),
        ),
    },
  },

  moved: {
    ...base,
    series: 'change',
    title: ({ byClinic, childName }) =>
      byClinic
        ? msg('The clinic moved the visit for {{child}}', { child: childName })
        : msg('Another guardian moved the visit for {{child}}', { child: childName }),
    text: whatChanged,
    say: facts => `We have moved the visit for ${facts.childName}. ${whatChanged(facts)}`,
    mail: {
      subject: movedSubject,
      opening: movedOpening,
      details: movedLines,
      outlivesNotice: true,
    },
  },

  handed_over: {
    ...base,
    series: 'change',
    title: ({ childName, doctorName }) =>
      msg('{{doctor}} will see {{child}}', { doctor: doctorName, child: childName }),
    // It takes the place of an unseen notice of a move, so it must then tell of that too.
    text: facts =>
      hasNewTime(facts) || hasNewPlace(facts)
        ? whatChanged(facts)
        : `${facts.doctorName} takes the place of ${facts.previous.doctorName}. The visit goes ahead, and any time that you have waited counts.`,
    say: facts => `Another doctor will see ${facts.childName}. ${whatChanged(facts)}`,
    mail: {
      subject: () => msg('Your visit is with another doctor'),
      opening: () => msg('Your visit goes ahead, and another doctor will see your child.'),
      details: movedLines,
      outlivesNotice: true,
    },
  },

  cancelled: {
    ...base,
    series: 'change',
    title: ({ byClinic, childName }) =>
      byClinic
        ? msg('The clinic cancelled the visit for {{child}}', { child: childName })
        : msg('Another guardian cancelled the visit for {{child}}', { child: childName }),
    text: ({ previous }) => `It was on ${when(previous)}.`,
    say: ({ childName, previous }) =>
      `We have cancelled the visit for ${childName} on ${when(previous)}. Would you like another time?`,
    mail: {
      subject: () => msg('Your visit was cancelled'),
      opening: ({ byClinic }) =>
        byClinic
          ? msg('The clinic has cancelled this visit. You can book another in the app.')
          : msg('This visit is cancelled, as your family asked.'),
      details: appointmentLines,
      outlivesNotice: true,
    },
  },

  ...disruptionKinds,

  // For someone who has lost the child. It carries the CANCEL that silences their calendar's alarm.
  off_calendar: {
    toggle: 'visits',
    path: links.home,
    mail: {
      subject: () => msg('A visit was taken off your calendar'),
      opening: () =>
        msg(
          'You no longer have access to this child, so their visit is taken off your calendar. This does not cancel the visit.',
        ),
    },
  },
};
