import { sql } from 'kysely';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { MIN_SEARCH_LENGTH } from '../../rules/schemas/guardians.js';
import { nameMatches, searchKey } from '../database/search.js';

const MAX_RESULTS = 20;
const MAX_CANDIDATES = 300;
const MIN_PHONE_DIGITS = 3;

const containing = text => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

export const selectGuardians = db =>
  db.selectFrom('users').where('role', '=', 'guardian').where('deletedAt', 'is', null);

// What a stored E.164 number holds of a whole or partial one: no dialling prefix, no punctuation.
function phoneDigits(typed, region) {
  const whole = parsePhoneNumberFromString(typed, region);
  if (whole?.isValid()) return whole.nationalNumber;
  const digits = searchKey(typed).replace(/\D/g, '');
  // A zero that leads the last few digits is part of the number.
  return digits.length > 6 ? digits.replace(/^0+/, '') : digits;
}

const likeness = (column, text) => sql`similarity(${sql.ref(column)}, ${text})`.as('likeness');

function candidateQueries(db, typed, region) {
  if (!/[\p{L}@]/u.test(typed)) {
    const digits = phoneDigits(typed, region);
    if (digits.length < MIN_PHONE_DIGITS) return [];
    return ['phone', 'secondPhone'].map(column =>
      selectGuardians(db)
        .select(['id', likeness(column, digits)])
        .where(column, 'like', containing(digits)),
    );
  }
  const address = typed.toLowerCase();
  const byAddress = selectGuardians(db)
    .select(['id', likeness('email', address)])
    .where('email', 'like', containing(address));
  if (typed.includes('@')) return [byAddress];
  const byName = likeness('searchName', searchKey(typed));
  const hasName = nameMatches('searchName', typed);
  return [
    selectGuardians(db).select(['id', byName]).where(hasName),
    db
      .selectFrom('children')
      .select(['guardianId as id', byName])
      .where('deletedAt', 'is', null)
      .where(hasName),
    byAddress,
  ];
}

// The ids of the families that best fit a name, a child's name, a phone number or an address.
export async function searchGuardians({ db, settings }, typed) {
  if (typed.length < MIN_SEARCH_LENGTH && searchKey(typed).length < MIN_SEARCH_LENGTH) {
    return { ids: [], hasMore: false };
  }
  const found = await Promise.all(
    candidateQueries(db, typed, settings.PHONE_REGION).map(query =>
      query.limit(MAX_CANDIDATES).execute(),
    ),
  );
  const ranked = found.flat().sort((one, other) => other.likeness - one.likeness);
  const ids = [...new Set(ranked.map(({ id }) => id))];
  return { ids: ids.slice(0, MAX_RESULTS), hasMore: ids.length > MAX_RESULTS };
}
