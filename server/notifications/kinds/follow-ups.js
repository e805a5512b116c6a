import { formatDay } from '../../../rules/clinic-time.js';
import { links } from '../../../rules/links.js';
import { msg } from '../../../rules/text.js';
import { peopleLines } from './appointment-facts.js';

export const followUpKinds = {
  follow_up: {
    series: 'follow_up',
    toggle: 'visits',
    title: ({ childName }) => msg('Book the next visit for {{child}}', { child: childName }),
    text: ({ doctorName, dueOn }) =>
      doctorName
        ? msg('{{doctor}} would like to see you around {{day}}.', {
            doctor: doctorName,
            day: formatDay(dueOn),
          })
        : msg('The clinic would like to see you around {{day}}.', { day: formatDay(dueOn) }),
    path: links.bookFollowUp,
    fields: ({ dueOn }) => ({ dueOn }),
    mail: {
      subject: () => msg('It is time to book the next visit'),
      opening: ({ dueOn }) =>
        msg('The clinic would like to see your child again around {{day}}. Please book a time.', {
          day: formatDay(dueOn),
        }),
      details: peopleLines,
    },
  },
};
