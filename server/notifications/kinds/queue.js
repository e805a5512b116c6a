import { msg } from '../../../rules/text.js';
import { isCall } from '../../../rules/visit-type.js';
import { appointmentKind, appointmentLines, namesIn, peopleLines } from './appointment-facts.js';

// Time for an app in view to say that it has shown the notice. Asking the app, not the socket,
// also catches a phone that has lost its signal without a word.
const SHOWN_WITHIN_MS = 2000;

const base = { ...appointmentKind, toggle: 'queue' };
const turnMail = {
  details: peopleLines,
  delayMs: SHOWN_WITHIN_MS,
  unlessSeen: true,
  isUrgent: true,
};

export const queueKinds = {
  next: {
    ...base,
    series: 'turn',
    title: () => msg("You're next"),
    text: facts =>
      isCall(facts.type)
        ? msg('{{doctor}} will call {{child}} next. Please keep the app open.', namesIn(facts))
        : msg('{{doctor}} will see {{child}} next. Please stay close by.', namesIn(facts)),
    mail: {
      ...turnMail,
      subject: () => msg("You're next"),
      opening: facts =>
        isCall(facts.type)
          ? msg('You are next in line. Please open the app so you can join the call.')
          : msg('You are next in line. Please stay close by.'),
    },
  },

  ready: {
    ...base,
    series: 'turn',
    title: facts => (isCall(facts.type) ? msg('The doctor is ready') : msg("It's your turn")),
    text: facts =>
      isCall(facts.type)
        ? msg('{{doctor}} has started the call for {{child}}. Join it now.', namesIn(facts))
        : msg('{{doctor}} will see {{child}} now.', namesIn(facts)),
    mail: {
      ...turnMail,
      subject: () => msg('The doctor is ready'),
      opening: facts =>
        isCall(facts.type)
          ? msg('The doctor has started your call. Please join it in the app now.')
          : msg("It's your turn. The doctor will see you now."),
    },
  },

  come_in: {
    ...base,
    series: 'come_in',
    title: () => msg('Time to come in'),
    text: ({ clinicName: clinic }) =>
      msg('Please leave for {{clinic}} now. It will soon be your turn.', { clinic }),
    say: () => msg('Please come in now. It will soon be your turn.'),
    mail: {
      ...turnMail,
      subject: () => msg('Time to come in'),
      opening: () =>
        msg('Please leave for the clinic now. Tap "I\'m here" in the app when you arrive.'),
    },
  },

  late: {
    ...base,
    series: 'late',
    title: ({ doctorName }) => msg('{{doctor}} is running late', { doctor: doctorName }),
    text: ({ childName, minutes }) =>
      msg(
        'The doctor is at least {{minutes}} minutes behind, so the visit for {{child}} may start late.',
        { minutes, child: childName },
      ),
    mail: {
      subject: ({ minutes }) =>
        msg('The doctor is running {{minutes}} minutes late or more', { minutes }),
      opening: ({ minutes }) =>
        msg(
          'The doctor is at least {{minutes}} minutes behind today. The app shows the latest estimate.',
          { minutes },
        ),
      details: appointmentLines,
    },
  },
};
