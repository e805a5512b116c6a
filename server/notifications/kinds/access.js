import { INVITATION_DAYS } from '../../../rules/invitations.js';
import { links } from '../../../rules/links.js';
import { formatPhone } from '../../../rules/phone.js';
import { msg } from '../../../rules/text.js';
import { wordsOfRequest } from '../../access/effects.js';
import { translate } from '../../http/language.js';

// For each change: the notice's title and text.
const WORDS = {
  added: ({ childName, personName }) => [
    `${personName} now has access to ${childName}`,
    'If you did not expect this, call the clinic.',
  ],
  removed: ({ childName, personName }) => [
    `${personName} no longer has access to ${childName}`,
    'The visits, records and messages stay as they are.',
  ],
  left: ({ childName, personName }) => [
    `${personName} is no longer a guardian of ${childName}`,
    'The visits, records and messages stay with you.',
  ],
  merged: ({ childName }) => [
    `The clinic joined two entries for ${childName}`,
    'Every visit, record and message is kept. Please check the allergies, and who has access.',
  ],
  corrected: ({ childName }) => [
    `The clinic corrected the name or birth date of ${childName}`,
    'If it is not right, change it in the profile.',
  ],
  // These two are for someone who has just lost the child, so they name nobody.
  lost: () => ['You no longer have access to a child', 'If this is a mistake, call the clinic.'],
  deleted: () => ["A child's profile was deleted", 'If this is a mistake, call the clinic.'],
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
      details: (facts, named) => (named ? [`${wordsOf(facts)[0]}.`, wordsOf(facts)[1]] : []),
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

// These name nobody: the address may be mistyped, and the child's name is half of the key.
const mail = (subject, ...paragraphs) => ({
  subject,
  text: `${paragraphs.filter(Boolean).join('\n\n')}\n`,
});

const WILL_ASK = "The app will ask for the child's name and date of birth.";
const NOT_FOR_YOU = 'If this is not meant for you, you can ignore this e-mail.';

const signatureOf = ({ name, phone }) => [name, formatPhone(phone)].filter(Boolean).join('\n');

export const invitationMail = ({ code, needsApproval, language }, link, practice) =>
  mail(
    translate(
      language,
      practice.name
        ? msg('You are invited to follow a child at {{practice}}', { practice: practice.name })
        : msg('You are invited to follow a child at the clinic'),
    ),
    'Sign in or sign up in the Pediatric Telemedicine app, and enter this invitation code:',
    code,
    `${WILL_ASK} The code works once, for ${INVITATION_DAYS} days.`,
    needsApproval && 'The practice must approve it first. You will get another e-mail when it has.',
    link && `This link opens the app with the code filled in: ${link}`,
    NOT_FOR_YOU,
    signatureOf(practice),
  );

export const invitationApprovedMail = (link, practice) =>
  mail(
    'Your invitation is ready',
    'The practice has approved your invitation to the Pediatric Telemedicine app.',
    `Enter its code in the app, or sign in with a code sent to this address. ${WILL_ASK}`,
    link && `Open it in the app: ${link}`,
    NOT_FOR_YOU,
    signatureOf(practice),
  );
