import { msg } from '../../rules/text.js';
import { translate } from '../http/language.js';

// These names stay the same in every language, since programs may read the zip too.
const CONTENTS = {
  'profile.json': msg('the profile, beside its photo and your insurance card'),
  'list-history.json': msg('who added or removed each allergy and medication'),
  'guardians.json': msg('who has access, who let them in, and when'),
  'visits.json': msg('every visit; their photos are in {{folder}}', { folder: 'visits/' }),
  'follow-ups.json': msg('when the clinic has asked you to come back'),
  'records.json': msg('every record; their files are in {{folder}}', { folder: 'records/' }),
  'messages/': msg('one file for each conversation; its pictures and PDFs are beside it'),
  'chart-openings.json': msg('which doctor opened the chart or covered a conversation, and when'),
};

// The text of the zip's README.txt.
export function readmeIn(language) {
  const word = message => translate(language, message);
  return [
    word(msg("Your family's data")),
    '',
    word(
      msg('{{file}} holds your own details. Each child has a folder under {{folder}}:', {
        file: 'account.json',
        folder: 'children/',
      }),
    ),
    '',
    ...Object.entries(CONTENTS).map(([name, holds]) => `  ${name.padEnd(21)}${word(holds)}`),
    '',
    word(msg('Any text editor opens the .json files. Times are in UTC.')),
    word(msg('This is health information: keep it somewhere private.')),
    '',
  ].join('\n');
}
