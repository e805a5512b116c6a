import { formatTime } from '../../../rules/clinic-time.js';
import { links } from '../../../rules/links.js';
import { msg } from '../../../rules/text.js';
import { isInClinic } from '../../../rules/visit-type.js';
import { sentences } from '../../http/language.js';
import {
  appointmentKind,
  appointmentLines,
  peopleLines,
  when,
  whenBefore,
  whenLine,
  where,
  whereLine,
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

const newDoctor = ({ doctorName: doctor, previous }) =>
  msg('{{doctor}} takes the place of {{previous}}.', { doctor, previous: previous.doctorName });

const whatChanged = facts =>
  sentences(
    hasNewTime(facts)
      ? msg('It is now on {{when}}, instead of {{before}}.', {
          when: when(facts),
          before: whenBefore(facts),
        })
      : msg('It is still on {{when}}.', { when: when(facts) }),
    hasNewDoctor(facts) && newDoctor(facts),
    hasNewPlace(facts) && msg('It is now at {{place}}.', { place: where(facts) }),
  );

const insteadOf = previous => msg('Instead of: {{previous}}', { previous });

// Only what changed gets an "Instead of".
function movedLines(facts, named) {
  const { previous } = facts;
  return [
    ...peopleLines(facts, named),
    hasNewDoctor(facts) && (named ? insteadOf(previous.doctorName) : msg('With: another doctor')),
    whenLine(facts),
    hasNewTime(facts) && insteadOf(when(previous)),
    whereLine(facts),
    hasNewPlace(facts) && insteadOf(where(previous)),
  ];
}

function movedSubject(facts) {
  if (hasNewTime(facts)) return msg('Your visit was moved');
  return hasNewDoctor(facts)
    ? msg('Your visit is with another doctor')
    : msg('Your visit has changed');
}

function movedOpening(facts) {
  if (hasNewTime(facts)) {
    return facts.byClinic
      ? msg('The clinic has moved your visit.')
      : msg('Your visit has a new time.');
  }
  return hasNewDoctor(facts)
    ? msg('Your visit keeps its time, and is now with another doctor.')
    : msg('Your visit keeps its time and its doctor. Please check where it is.');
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
        : msg('Another parent or guardian moved the visit for {{child}}', { child: childName }),
    text: whatChanged,
    say: facts =>
      sentences(
        msg('We have moved the visit for {{child}}.', { child: facts.childName }),
        whatChanged(facts),
      ),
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
        : sentences(
            newDoctor(facts),
            msg('The visit is still on, and the time you have waited counts.'),
          ),
    say: facts =>
      sentences(
        msg('Another doctor will see {{child}}.', { child: facts.childName }),
        whatChanged(facts),
      ),
    mail: {
      subject: () => msg('Your visit is with another doctor'),
      opening: () => msg('Your visit is still on, and another doctor will see your child.'),
      details: movedLines,
      outlivesNotice: true,
    },
  },

  cancelled: {
    ...base,
    series: 'change',
    title: ({ byClinic, childName }) =>
      byClinic
        ? msg('The clinic canceled the visit for {{child}}', { child: childName })
        : msg('Another parent or guardian canceled the visit for {{child}}', { child: childName }),
    text: ({ previous }) => msg('It was on {{when}}.', { when: when(previous) }),
    say: ({ childName, previous }) =>
      msg('We have canceled the visit for {{child}} on {{when}}. Would you like another time?', {
        child: childName,
        when: when(previous),
      }),
    mail: {
      subject: () => msg('Your visit was canceled'),
      opening: ({ byClinic }) =>
        byClinic
          ? msg('The clinic has canceled this visit. You can book another in the app.')
          : msg('This visit is canceled, as your family asked.'),
      details: appointmentLines,
      outlivesNotice: true,
    },
  },

  ...disruptionKinds,

  // For someone who has lost access to the child. Its attachment removes their calendar entry.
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
