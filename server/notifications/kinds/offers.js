import { msg } from '../../../rules/text.js';
import { appointmentKind, peopleLines, when } from './appointment-facts.js';

export const offerKinds = {
  earlier_slot: {
    ...appointmentKind,
    series: 'earlier',
    toggle: 'visits',
    title: ({ childName }) => msg('An earlier time is free for {{child}}', { child: childName }),
    text: facts =>
      msg('{{doctor}} is free on {{offered}}. Unless you take it, the visit stays on {{when}}.', {
        doctor: facts.doctorName,
        offered: when(facts.offer),
        when: when(facts),
      }),
    fields: facts => ({
      ...appointmentKind.fields(facts),
      offer: { doctorId: facts.offer.doctorId, startsAt: new Date(facts.offer.startsAt) },
    }),
    mail: {
      subject: () => msg('An earlier time is free'),
      opening: () =>
        msg(
          'An earlier time is free, as you asked. The first family to take it in the app gets it. Until then, your visit stays as it is.',
        ),
      details: (facts, named) => [
        ...peopleLines(facts, named),
        msg('Free: {{when}}', { when: when(facts.offer) }),
        msg('Booked: {{when}}', { when: when(facts) }),
      ],
    },
  },
};
