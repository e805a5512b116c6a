// The second half of every invitation: the child's name and birth date.
import { searchKey } from '../../rules/search-key.js';
import { msg } from '../../rules/text.js';

const joined = name => searchKey(name).replaceAll(' ', '');
const inAnyOrder = name => searchKey(name).split(' ').sort().join(' ');

// "Mary-Jane Watson" is named by "Mary", by "Mary Jane", and by the whole name.
function isNamedBy(fullName, typed) {
  if (joined(typed) === '') return typed === fullName;
  const forms = [fullName, fullName.split(/\s+/)[0], searchKey(fullName).split(' ')[0]];
  return forms.map(joined).includes(joined(typed)) || inAnyOrder(typed) === inAnyOrder(fullName);
}

export const childNamedBy = (children, { childName, childDateOfBirth }) =>
  children.find(
    child => child.dateOfBirth === childDateOfBirth && isNamedBy(child.fullName, childName),
  );

// It never says which of the two was wrong.
export const wrongAnswerMessage = triesLeft =>
  triesLeft <= 0
    ? msg(
        'The name or the date of birth does not match. That was the last try. Ask for a new invitation.',
      )
    : msg('The name or the date of birth does not match. {{count}} tries are left.', {
        count: triesLeft,
        defaultValue_one: 'The name or the date of birth does not match. One try is left.',
      });
