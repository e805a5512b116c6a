import { sql } from 'kysely';
import { batchedOn } from '../database/batching.js';

// Concurrent calls share one query: Invite all words hundreds of mails at once.
const load = batchedOn(async db => {
  const { rows } = await sql`
    select coalesce(practice.name, first_clinic.name) as name,
      coalesce(practice.phone, first_clinic.phone) as phone, privacy_url, requires_authenticator
    from practice left join lateral (
      select name, phone from clinics order by id = first_clinic_id desc, name, id limit 1
    ) first_clinic on true`.execute(db);
  return new Map([['practice', rows[0]]]);
});

// { name, phone, privacyUrl, requiresAuthenticator }. The name is null until there is a clinic.
export const readPractice = db => load(db, 'practice');
