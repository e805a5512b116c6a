// The words that go with an invitation's code when it is printed or shared. The server writes them,
// since the app has only its own user's language. They never name the child: the name is the answer
// that the code is checked with.
import { sql } from 'kysely';
import { dateIn } from '../../rules/calendar.js';
import { formatDate } from '../../rules/clinic-time.js';
import { nameInWords } from '../../rules/stand-in-name.js';
import { msg } from '../../rules/text.js';
import { LANGUAGES, translate } from '../http/language.js';

// Someone whose language is unknown is invited in every language that the practice has.
export const invitationLanguages = language => (language ? [language] : LANGUAGES);

function wordingIn(language, name, date) {
  const say = (...sentences) => sentences.map(one => translate(language, one)).join(' ');
  const around = steps =>
    say(
      msg("You are invited to a child's visits, records and messages at the clinic."),
      steps,
      msg("The app will ask for the child's name and date of birth."),
      msg('The code works once, until {{date}}.', { date }),
    );
  return {
    language,
    title: say(
      name ? msg('Invitation for {{name}}', { name: nameInWords(name) }) : msg('Invitation'),
    ),
    slip: around(
      msg('Open the website below, sign up or sign in, and choose "Enter an invitation code".'),
    ),
    message: around(msg('Open the link below, or enter the code in the app.')),
  };
}

// Gives each invitation with `wordings` in place of its reader's `language`.
export async function withWordings(db, invitations) {
  const { rows } = await sql`select coalesce(min(timezone), 'UTC') as zone from clinics`.execute(
    db,
  );
  return invitations.map(({ language, ...invitation }) => {
    const lastDay = formatDate(dateIn(rows[0].zone, invitation.expiresAt));
    const wordings = invitationLanguages(language).map(one =>
      wordingIn(one, invitation.fullName, lastDay),
    );
    return { ...invitation, wordings };
  });
}
