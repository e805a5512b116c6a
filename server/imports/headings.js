// Which column holds which field, by its heading.
/* eslint-disable catalog/no-loose-text -- These patterns match what files say. */
import { IMPORT_FIELDS } from '../../rules/imports.js';
import { searchKey } from '../../rules/search-key.js';

// The fields of the first parent and of the second.
export const PARENT_FIELDS = [
  { name: 'guardianName', lastName: 'guardianLastName', email: 'email', phone: 'phone' },
  {
    name: 'guardian2Name',
    lastName: 'guardian2LastName',
    email: 'guardian2Email',
    phone: 'guardian2Phone',
  },
];
const FAMILY_FIELDS = { email: 'familyEmail', phone: 'familyPhone' };

const whole = form => new RegExp(`^(?:${form})$`);

const CHILD = '(?:child|patient|pt|pat|kid|student|pupil)s?';
const OF_CHILD = `(?:${CHILD} )?`;
const FIRST_NAME = '(?:legal )?(?:(?:first|given|fore|f) ?names?|(?:name )?first)';
const LAST_NAME = '(?:legal )?(?:(?:last|family|sur|l) ?name|(?:name )?last)';
const NAME = '(?:legal |full ?)?name';
const NUMBER = '(?: (?:number|num|nbr|no|id))?';
const AT_HOME = `(?:${CHILD} |family )?(?:home |mailing |street |residential )?`;

// For each field, the headings that stand for it, likeliest first.
const HEADINGS = Object.entries({
  childName: [
    `${CHILD} ${FIRST_NAME}`,
    `${CHILD} ${NAME}|name of ${CHILD}`,
    CHILD,
    FIRST_NAME,
    NAME,
  ],
  childLastName: [`${CHILD} ${LAST_NAME}`, LAST_NAME],
  dateOfBirth: [
    `${OF_CHILD}(?:date ?of ?birth|birth ?(?:date|day|dt)|dob|d o b|born)(?: [dmy ]+)?`,
  ],
  sex: [
    `${OF_CHILD}(?:legal |birth )?sex(?: gender|(?: [mfxou])+|(?: assigned)? at birth| code)?`,
    `${OF_CHILD}gender(?: sex|(?: [mfxou])+| at birth| code)?`,
  ],
  chartNumber: [
    `${OF_CHILD}(?:chart|mrn|mr|med(?:ical)? rec(?:ord)?)${NUMBER}`,
    '(?:patient|pt|pat) (?:number|num|no|id)|record (?:number|no)',
  ],
  pharmacy: [`${OF_CHILD}(?:preferred |primary |default )?pharmacy(?: name| address| phone)?`],
  homeAddress: [
    `${AT_HOME}(?:(?:address|addr|street)(?: line)?(?: \\d)?|apt|city|town|state|zip(?: ?code)?|post(?:al)? ?code)`,
  ],
  language: [
    `(?:${CHILD} |family |parent |guardian )?(?:preferred |primary |home |spoken )?lang(?:uage)?(?: preference| spoken| code)?`,
    'idioma(?: preferido)?',
  ],
}).map(([field, forms]) => [field, forms.map(whole)]);

const PARENT =
  /\b(?:(mother|mom|mum)|(father|dad)|guardian|parent|carer|caregiver|guarantor|responsible party|contact(?=(?: \d)? (?:first |last |full )?name| \d))s?\b/g;
// Unlike "parent" or "guardian", these are not another word for whoever else the row names.
const ONE_PERSON = ['mother', 'father', 'guarantor', 'responsible party'];
const ORDINALS = { primary: '1', first: '1', main: '1', secondary: '2', second: '2', other: '2' };
const ORDINAL = /^(primary|first|main|secondary|second|other) (?=parent|guardian|care|contact)/;
const PHONE = '(?:phone|telephone|tel|ph)';
const LINE =
  '(?:primary|preferred|main|home|work|day|daytime|evening|alt|alternate|other|second|secondary)';

// What a parent's column holds, once the words that say whose it is are taken away.
const PARENT_PARTS = Object.entries({
  name: `|${NAME}|${FIRST_NAME}`,
  lastName: LAST_NAME,
  email: '(?:contact |primary |preferred |home |personal )?e ?mail(?: address| addr)?',
  phone: `(?:contact )?(?:(?:${LINE} )?${PHONE}|(?:mobile|cell|cellular)(?: ?${PHONE})?|${PHONE} (?:${LINE}|mobile|cell)|landline|home)${NUMBER}|contact (?:number|no)`,
}).map(([part, form]) => [part, whole(form)]);

const ABOUT_ALLERGIES =
  /\b(allergist|status|types?|category|class|severity|criticality|dates?|onset|by|(?<!^)(reviewed|updated|verified|entered)|code(?! display| text)|id|count|source|plan|symptoms?|manifestation|shots?|test(s|ing)?)\b|^no\b|\ballerg(y|en|ic) (reactions?|treatment)\b/;
const ALLERGY_NOTES =
  /\ballergy (notes?|comments?|noted|recorded|active|confirmed|resolved|start|stop|end)\b/;
const GENERAL_ALLERGY_WORDS = new RegExp(
  `\\b(?:allerg\\w*|${CHILD}|known|active|current|has|have|does|your|the|any|all|list|name|description|desc|details?|history|hx|free|text|code|display|info|information|substance|reactions?|intolerances?|sensitivities|adverse|notes?|comments?|medical|conditions|alerts?|and|or|to|of|if|please|specify|y|n|yes|no|\\d+)\\b`,
  'g',
);

const RUN_TOGETHER =
  /(?:mother|father|parent|guardian|patient|child|home|work|email|phone|chart)s?(?=name|first|last|full|email|phone|home|work|address|number|dob|id\b)/g;

// "Parent1_eMail #" gives "parent 1 e mail number".
const headingKey = heading =>
  searchKey(
    heading
      .slice(0, 80)
      .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
      .replace(/# ?(?=\d)/, '')
      .replace(/(\d)(?:st|nd)?/gi, ' $1 ')
      .replace('#', ' number')
      .replace(/\((?:required|optional|last, first)\)|\(s\)/i, ''),
  ).replace(RUN_TOGETHER, '$& ');

// Gives { part, owner }, or null. `owner` is like "mother" or "parent 2", and "" for a bare "Email".
function parentColumn(key) {
  const numbered = key.replace(ORDINAL, (_, word) => `${ORDINALS[word]} `);
  const [person] = numbered.matchAll(PARENT);
  const rest = numbered
    .replace(PARENT, '')
    .replace(new RegExp(`^(?:${CHILD}|family)\\b(?! name)|\\b(?:\\d|or|of|legal)\\b`, 'g'), '');
  const [part] = PARENT_PARTS.find(([, form]) => form.test(rest.replace(/ +/g, ' ').trim())) ?? [];
  if (!part || !(person || FAMILY_FIELDS[part])) return null;
  const role = person?.[1] ? 'mother' : person?.[2] ? 'father' : person?.[0].replace(/s$/, '');
  const number = /\d/.exec(numbered)?.[0];
  return { key, part, role, number, owner: role ? `${role} ${number ?? 1}` : '' };
}

// Whose a contact column is. It is the "family"'s if it could be either parent's.
function ownerOf(column, names, columns) {
  const isNamed = names.some(
    ({ role, number }) => role === column.role && number === column.number,
  );
  if (isNamed || ONE_PERSON.includes(column.role)) return column.owner;
  const numbered = column.number && names.find(({ number }) => number === column.number);
  if (numbered) return numbered.owner;
  const hasName = names.some(({ number }) => (number ?? '1') === (column.number ?? '1'));
  if (column.role && !hasName) return column.owner.replace(column.role, 'parent');
  // In "Mother, Email, Father, Email", each is of the parent to its left.
  const ownerLeftOf = ({ index }) => names.findLast(name => name.index < index)?.owner;
  const alike = columns.filter(
    ({ key }) => key.replace(/ \d/, '') === column.key.replace(/ \d/, ''),
  );
  const owners = new Set(alike.map(ownerLeftOf));
  if (owners.size > 1 && !owners.has(undefined)) return ownerLeftOf(column);
  return new Set(names.map(({ owner }) => owner)).size > 1
    ? 'family'
    : (names[0]?.owner ?? 'parent 1');
}

// Gives [index, field] for the columns of up to two parents.
function matchParents(keys) {
  const found = keys
    .map((key, index) => ({ index, ...parentColumn(key) }))
    .filter(({ part }) => part);
  const names = found.filter(({ part }) => !FAMILY_FIELDS[part]);
  const columns = found.map(column =>
    FAMILY_FIELDS[column.part] ? { ...column, owner: ownerOf(column, names, found) } : column,
  );
  const hasContact = owner =>
    columns.some(column => column.owner === owner && FAMILY_FIELDS[column.part]);
  const all = [...new Set(columns.map(({ owner }) => owner))].filter(owner => owner !== 'family');
  const kept = all.toSorted((one, other) => hasContact(other) - hasContact(one)).slice(0, 2);
  const owners = all
    .filter(owner => kept.includes(owner))
    .sort((one, other) => one.at(-1) - other.at(-1));
  return columns.map(({ index, owner, part }) => {
    const fields = owner === 'family' ? FAMILY_FIELDS : PARENT_FIELDS[owners.indexOf(owner)];
    return [index, fields?.[part]];
  });
}

// A column like "Allergy notes" or "Allergy noted" counts only where no other holds the allergies.
function allergyColumns(keys) {
  const all = [...keys.keys()].filter(
    at => /allerg/.test(keys[at]) && !ABOUT_ALLERGIES.test(keys[at]),
  );
  const plain = all.filter(at => !ALLERGY_NOTES.test(keys[at]));
  return plain.length > 0 ? plain : all;
}

// Gives each column's field, or null.
export function matchHeadings(headings) {
  const keys = headings.map(headingKey);
  const fields = headings.map(() => null);
  function take(index, field) {
    // A second bare "Phone" or "City" may be a pharmacy's or an emergency contact's.
    const first = keys.indexOf(keys[index]);
    if (field !== 'allergies' && first < index && fields[first] === field) return;
    if (field && (IMPORT_FIELDS[field].manyColumns || !fields.includes(field)))
      fields[index] ??= field;
  }
  for (const index of allergyColumns(keys)) take(index, 'allergies');
  for (const [field, forms] of HEADINGS) {
    for (const form of forms) keys.forEach((key, index) => form.test(key) && take(index, field));
  }
  for (const [index, field] of matchParents(keys)) take(index, field);

  // Beside "Child's name", a bare "First name" and "Last name" may be someone else's.
  const hasSpareFirstName = keys.some((key, at) => !fields[at] && whole(FIRST_NAME).test(key));
  return fields.map((field, at) =>
    hasSpareFirstName && whole(LAST_NAME).test(keys[at]) ? null : field,
  );
}

// Whether a cell above the headings says whose columns follow: "Mother", "Parent 2", "Patient".
export function namesPerson(cell) {
  const key = headingKey(cell);
  return whole(CHILD).test(key) || parentColumn(key)?.part === 'name';
}

// What else a heading says about its cells.
export function traitsOf(heading) {
  const key = headingKey(heading);
  const isOnAllergies = /allerg/.test(key);
  const namesKind = isOnAllergies && key.replace(GENERAL_ALLERGY_WORDS, '').trim() !== '';
  return {
    isOnAllergies,
    allergyKind: namesKind ? heading.replace(/ ?[?(:].*/, '').replaceAll('_', ' ') : null,
    // A mobile number comes first, and a work number last.
    phoneRank: [/mobile|cell/, /^(?!.*(home|landline|work))/, /home|landline/, /work/].findIndex(
      form => form.test(key),
    ),
  };
}
