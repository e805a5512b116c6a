import { sql } from 'kysely';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { MIN_SEARCH_LENGTH } from '../../rules/schemas/guardians.js';
import { guardianIdsOf } from '../access/guardians.js';
import { hasTypedChartNumber } from '../children/chart-numbers.js';
import { skipPlanCache } from '../database/planner-hints.js';
import { nameMatchesByCloseness, searchKey, SHORTEST_INDEXED } from '../database/search.js';
import { datesMeantBy } from './typed-dates.js';

const MAX_RESULTS = 20;
const MAX_CANDIDATES = 100;
const LINE_DIGITS = 6;

const containing = text => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

export const selectGuardians = db =>
  db.selectFrom('users').where('role', '=', sql.lit('guardian')).where('deletedAt', 'is', null);

// What a stored E.164 number holds of a whole or partial one: no dialling prefix, no punctuation.
function phoneDigits(typed, region) {
  const whole = parsePhoneNumberFromString(typed, region);
  if (whole?.isValid()) return whole.nationalNumber;
  const digits = searchKey(typed).replace(/\D/g, '');
  // A zero that leads the last few digits is part of the number.
  return digits.length > 6 ? digits.replace(/^0+/, '') : digits;
}

const likeness = (column, text, bonus = 0) =>
  sql`similarity(${sql.ref(column)}, ${text}) + ${sql.lit(bonus)}`.as('likeness');

// The index is asked only for `rarePart`: an area code or a mail domain is in most of the rows.
function guardiansHolding(db, column, text, rarePart) {
  const indexed = rarePart.length < SHORTEST_INDEXED ? text : rarePart;
  return selectGuardians(db)
    .select(['id', likeness(column, text)])
    .where(column, 'like', containing(indexed))
    .where(sql`strpos(${sql.ref(column)}, ${text}) > 0`);
}

// Those whose column is exactly this. Its index answers only to `like`.
export const guardiansWith = (db, column, text) =>
  selectGuardians(db)
    .select('id')
    .where(column, 'like', containing(text))
    .where(sql`${sql.ref(column)} || '' = ${text}`);

// Every guardian of the children that `fit`, and the family that one still awaits.
const familiesOfChildren = (db, fit, rank) =>
  db
    .selectFrom('children')
    .select([sql`unnest(guardian_id || ${guardianIdsOf(sql.ref('children.id'))})`.as('id'), rank])
    .where('deletedAt', 'is', null)
    .where(fit);

function birthDateQueries(db, typed) {
  const dates = datesMeantBy(typed);
  if (dates.length === 0) return [];
  const isBornThen = sql`date_of_birth = any(${dates}::date[])`;
  return [familiesOfChildren(db, isBornThen, sql`1`.as('likeness'))];
}

function candidateQueries(db, typed, region) {
  if (!/[\p{L}@]/u.test(typed)) {
    const digits = phoneDigits(typed, region);
    if (digits.length < SHORTEST_INDEXED) return [];
    return ['phone', 'secondPhone'].map(column =>
      guardiansHolding(db, column, digits, digits.slice(-LINE_DIGITS)),
    );
  }
  const address = typed.toLowerCase();
  const byAddress = guardiansHolding(db, 'email', address, address.split('@')[0]);
  if (typed.includes('@')) return [byAddress];
  const byName = nameMatchesByCloseness('searchName', typed).flatMap((hasName, index, all) => {
    const rank = likeness('searchName', searchKey(typed), all.length - 1 - index);
    return [
      selectGuardians(db).select(['id', rank]).where(hasName),
      familiesOfChildren(db, hasName, rank),
    ];
  });
  const mayBeAddress = address.length >= SHORTEST_INDEXED && !/\s/.test(address);
  return [...byName, ...(mayBeAddress ? [byAddress] : [])];
}

// The ids of the families that best fit a name, a phone number, an address, or a child's name,
// birth date or chart number.
export async function searchGuardians({ db, settings }, typed) {
  // A chart number is exact, so it ranks above any likeness and may be of any length.
  const queries = [familiesOfChildren(db, hasTypedChartNumber(typed), sql`9`.as('likeness'))];
  if (typed.length >= MIN_SEARCH_LENGTH || searchKey(typed).length >= MIN_SEARCH_LENGTH) {
    queries.push(
      ...birthDateQueries(db, typed),
      ...candidateQueries(db, typed, settings.PHONE_REGION),
    );
  }
  const candidates = queries.map(query => query.limit(MAX_CANDIDATES));
  const { rows } = await sql`${sql.join(candidates, sql` union all `)} ${skipPlanCache}`.execute(
    db,
  );
  const ranked = rows.sort((one, other) => other.likeness - one.likeness);
  const ids = [...new Set(ranked.map(({ id }) => id))];
  return { ids: ids.slice(0, MAX_RESULTS), hasMore: ids.length > MAX_RESULTS };
}
