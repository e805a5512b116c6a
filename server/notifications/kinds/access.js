import { INVITATION_DAYS } from '../../../rules/invitations.js';
import { links } from '../../../rules/links.js';
import { formatPhone } from '../../../rules/phone.js';
import { msg } from '../../../rules/text.js';
import { wordsOfRequest } from '../../access/effects.js';
import { translate } from '../../http/language.js';
import { invitationLanguages } from '../../invitations/wordings.js';

// For each change: the notice's title and text.
const WORDS = {
  added: ({ childName, personName }) => [
    msg('{{person}} now has access to {{child}}', { person: personName, child: childName }),
    msg('If you did not expect this, call the clinic.'),
  ],
  removed: ({ childName, personName }) => [
    msg('{{person}} no longer has access to {{child}}', { person: personName, child: childName }),
    msg('The visits, records and messages stay as they are.'),
  ],
  left: ({ childName, personName }) => [
    msg('{{person}} is no longer listed as a parent or guardian of {{child}}', {
      person: personName,
      child: childName,
    }),
    msg('The visits, records and messages stay with you.'),
  ],
  merged: ({ childName }) => [
    msg('The clinic merged two entries for {{child}}', { child: childName }),
    msg('Every visit, record and message is kept. Please check the allergies, and who has access.'),
  ],
  corrected: ({ childName }) => [
    msg('The clinic corrected the name or birth date of {{child}}', { child: childName }),
    msg('If it is not right, change it in the profile.'),
  ],
  // These two are for someone who has just lost the child, so they name nobody.
  lost: () => [
    msg('You no longer have access to a child'),
    msg('If this is a mistake, call the clinic.'),
  ],
  deleted: () => [
    msg("A child's profile was deleted"),
    msg('If this is a mistake, call the clinic.'),
  ],
};

const wordsOf = facts => WORDS[facts.change](facts);

export const accessKinds = {
  access: {
    series: 'access',
    title: facts => wordsOf(facts)[0],
    text: facts => wordsOf(facts)[1],
    path: ({ childId }) => (childId ? links.access(childId) : links.home()),
    mail: {
      subject: () => msg('There is a change to your family in the app'),
      opening: () => msg("A child's profile, or who has access to it, has changed."),
      details: (facts, named) => (named ? wordsOf(facts) : []),
      outlivesNotice: true,
    },
  },
  // For the member of the desk who asked.
  decision: {
    series: 'decision',
    title: ({ isApproved }) =>
      isApproved ? msg('An admin approved your request') : msg('An admin declined your request'),
    text: ({ request }) => wordsOfRequest(request).summary,
    path: () => links.desk(),
  },
};

// The whole mail is repeated in each language that its reader may need.
function mail(readerLanguage, subject, paragraphs, { name, phone }) {
  const languages = invitationLanguages(readerLanguage);
  const signature = [name, formatPhone(phone)].filter(Boolean).join('\n');
  const textIn = language =>
    paragraphs
      .filter(Boolean)
      .map(one => translate(language, one))
      .join('\n\n');
  const body = languages.map(textIn).join('\n\n* * *\n\n');
  return {
    subject: languages.map(language => translate(language, subject)).join(' / '),
    text: `${[body, signature].filter(Boolean).join('\n\n')}\n`,
  };
}

const WILL_ASK = msg("The app will ask for the child's name and date of birth.");
const NOT_FOR_YOU = msg('If this is not meant for you, you can ignore this email.');

// These two name nobody: the address may be mistyped, and the child's name is the answer that the
// invitation is checked with.
export const invitationMail = ({ code, needsApproval, language }, link, practice) =>
  mail(
    language,
    practice.name
      ? msg('You are invited to follow a child at {{practice}}', { practice: practice.name })
      : msg('You are invited to follow a child at the clinic'),
    [
      msg('Sign in or sign up in the Pediatric Telemedicine app, and enter this invitation code:'),
      code,
      msg(
        "The app will ask for the child's name and date of birth. The code works once, for {{days}} days.",
        { days: INVITATION_DAYS },
      ),
      needsApproval &&
        msg('The practice must approve it first. You will get another email when it has.'),
      link && msg('This link opens the app with the code filled in: {{link}}', { link }),
      NOT_FOR_YOU,
    ],
    practice,
  );

export const invitationApprovedMail = (language, link, practice) =>
  mail(
    language,
    msg('Your invitation is ready'),
    [
      msg('The practice has approved your invitation to the Pediatric Telemedicine app.'),
      msg('Enter its code in the app, or sign in with a code sent to this email.'),
      WILL_ASK,
      link && msg('Open it in the app: {{link}}', { link }),
      NOT_FOR_YOU,
    ],
    practice,
  );
