// News that a visit cannot go ahead as the family thinks, or can again.
import { MINUTE } from '../../../rules/calendar.js';
import { msg } from '../../../rules/text.js';
import {
  appointmentKind,
  appointmentLines,
  namesIn,
  peopleLines,
  when,
  withPlace,
} from './appointment-facts.js';

// Long enough to undo a slip, such as a day that was blocked by mistake.
export const STRANDED_MAIL_DELAY = 2 * MINUTE;

const base = { ...appointmentKind, toggle: 'visits' };

const namesAndTime = facts => ({ ...namesIn(facts), when: when(facts) });

const stillInLine = facts =>
  msg('{{doctor}} can see {{child}} after all. You still have your place in line.', namesIn(facts));

export const disruptionKinds = {
  stranded: {
    ...base,
    series: 'stranded',
    title: facts =>
      facts.doctorLeft
        ? msg('{{doctor}} has left', namesIn(facts))
        : msg('The visit for {{child}} needs rescheduling', { child: facts.childName }),
    text: facts =>
      facts.doctorLeft
        ? msg(
            'Please call the clinic or ask at the front desk. They will find {{child}} another doctor or a new time.',
            namesIn(facts),
          )
        : msg(
            '{{doctor}} is not available on {{when}}. Reschedule it, or call the clinic.',
            namesAndTime(facts),
          ),
    say: facts =>
      facts.doctorLeft
        ? msg(
            '{{doctor}} has left and cannot see {{child}}. Can we find you another doctor or a new time?',
            namesIn(facts),
          )
        : msg(
            '{{doctor}} cannot see {{child}} on {{when}}. Can we find another time?',
            namesAndTime(facts),
          ),
    mail: {
      subject: ({ doctorLeft }) =>
        doctorLeft ? msg('The doctor has left') : msg('Your visit needs rescheduling'),
      opening: ({ doctorLeft }) =>
        doctorLeft
          ? msg(
              'The doctor has left and cannot see your child. Please call the clinic or ask at the front desk for another doctor or a new time.',
            )
          : msg(
              'The doctor is not available for this visit. Before you leave, please choose a new time in the app or call the clinic.',
            ),
      details: appointmentLines,
      delayMs: STRANDED_MAIL_DELAY,
    },
  },

  // Only for a family that had learned that the visit was stranded.
  restored: {
    ...base,
    series: 'stranded',
    title: ({ childName }) => msg('The visit for {{child}} is back on', { child: childName }),
    text: facts =>
      facts.isQueued
        ? stillInLine(facts)
        : msg('{{doctor}} will see you on {{when}}, as booked.', namesAndTime(facts)),
    say: facts =>
      facts.isQueued
        ? stillInLine(facts)
        : msg(
            '{{doctor}} can see {{child}} on {{when}} after all, as booked.',
            namesAndTime(facts),
          ),
    mail: {
      subject: () => msg('Your visit is back on'),
      opening: () => msg('The doctor is available again, so your visit will happen as booked.'),
      details: withPlace,
    },
  },

  // Its check-in was taken back, or it was marked as a no-show, while it waited outside the building.
  lost_place: {
    ...base,
    series: 'place',
    title: facts => msg('{{child}} is no longer in line', namesIn(facts)),
    text: () => msg('If you still need this visit, please call the clinic.'),
    say: facts =>
      msg(
        '{{child}} is no longer in line for {{doctor}}. Do you still need this visit?',
        namesIn(facts),
      ),
    mail: {
      subject: () => msg('You are no longer in line'),
      opening: () =>
        msg(
          'Your child is no longer in line. If you still need this visit, please call the clinic.',
        ),
      details: peopleLines,
      delayMs: STRANDED_MAIL_DELAY,
    },
  },
};
