import { MINUTE } from '../../../rules/calendar.js';
import { links } from '../../../rules/links.js';
import { msg } from '../../../rules/text.js';

const fromLines = ({ childName, senderName }, named) =>
  named
    ? [
        msg('About: {{child}}', { child: childName }),
        msg('From: {{sender}}', { sender: senderName }),
      ]
    : [];

export const chartKinds = {
  message: {
    series: 'thread',
    toggle: 'messages',
    title: ({ childName }) => msg('A new message about {{child}}', { child: childName }),
    text: ({ senderName }) => msg('{{sender}} sent you a message.', { sender: senderName }),
    path: ({ conversationId }) => links.conversation(conversationId),
    mail: {
      subject: () => msg('You have a new message'),
      opening: () => msg('A message is waiting for you in the app.'),
      details: fromLines,
      delayMs: 5 * MINUTE,
      oncePerSeries: true,
    },
  },

  // The answer's notice replaces it.
  passed_on: {
    series: 'thread',
    toggle: 'messages',
    title: ({ childName }) =>
      msg('Your message about {{child}} was passed on', { child: childName }),
    text: ({ doctorName }) =>
      doctorName
        ? msg('{{doctor}} has it now.', { doctor: doctorName })
        : msg('The front desk has it now.'),
    path: ({ conversationId }) => links.conversation(conversationId),
  },

  unanswered: {
    series: 'unanswered',
    toggle: 'messages',
    title: ({ childName }) =>
      msg('Your message about {{child}} was not answered', { child: childName }),
    text: ({ doctorName }) =>
      msg('{{doctor}} is no longer at the practice. Please write to another doctor.', {
        doctor: doctorName,
      }),
    path: ({ conversationId }) => links.conversation(conversationId),
    mail: {
      subject: () => msg('Your message was not answered'),
      opening: () =>
        msg(
          'The doctor you wrote to is no longer at the practice. Please write to another doctor in the app.',
        ),
      details: ({ childName, doctorName }, named) =>
        named
          ? [
              msg('About: {{child}}', { child: childName }),
              msg('Written to: {{doctor}}', { doctor: doctorName }),
            ]
          : [],
    },
  },

  lists_changed: {
    series: 'lists',
    toggle: 'records',
    title: ({ childName }) =>
      msg("{{child}}'s allergies or medications changed", { child: childName }),
    text: ({ senderName }) =>
      msg('{{doctor}} updated them. Please take a look.', { doctor: senderName }),
    path: ({ childId }) => links.child(childId),
    mail: {
      subject: () => msg("Your child's profile was updated"),
      opening: () => msg("The doctor updated your child's profile. Please take a look in the app."),
      details: fromLines,
    },
  },

  record: {
    series: 'record',
    toggle: 'records',
    title({ childName: child, isCorrected, recordIds }) {
      if (isCorrected) return msg('A record for {{child}} was corrected', { child });
      return msg('{{count}} new records for {{child}}', {
        child,
        count: recordIds?.length ?? 1,
        defaultValue_one: 'A new record for {{child}}',
      });
    },
    text({ senderName: doctor, isCorrected, recordIds }) {
      if (isCorrected) return msg('{{doctor}} has changed it. Please read it again.', { doctor });
      return msg('{{doctor}} has added them to the chart.', {
        doctor,
        count: recordIds?.length ?? 1,
        defaultValue_one: '{{doctor}} has added it to the chart.',
      });
    },
    path: ({ childId, recordId, recordIds }) =>
      recordIds?.length > 1 ? links.records(childId) : links.record(recordId),
    mail: {
      subject: ({ isCorrected }) =>
        isCorrected ? msg('A record was corrected') : msg('There is a new record'),
      opening: ({ isCorrected }) =>
        isCorrected
          ? msg("The doctor has changed a record in your child's chart. Please read it again.")
          : msg("The doctor has added a record to your child's chart."),
      details: fromLines,
    },
  },
};
