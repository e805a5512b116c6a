import { links } from '../../../rules/links.js';
import { msg } from '../../../rules/text.js';

export const importKinds = {
  allergies_imported: {
    series: 'lists',
    toggle: 'records',
    title: ({ childName }) => msg("{{child}}'s allergies changed", { child: childName }),
    text: () => msg('The practice updated them from its records. Please take a look.'),
    path: ({ childId }) => links.child(childId),
    mail: {
      subject: () => msg("Your child's profile was updated"),
      opening: () =>
        msg("The practice updated your child's profile. Please take a look in the app."),
    },
  },
};
