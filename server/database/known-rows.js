// For rows that are read again and again, and mostly have not changed. The database sends each row's
// digest, and the row itself only if the reader lacks that digest. So what is read is never stale.
import { sql } from 'kysely';

// A SQL expression, like `jsonRows`. `digests` is the text that `digestsOf` gives.
export const unknownRows = (query, digests) => sql`(
  select coalesce(json_agg(
    json_build_array(digest, case when strpos(${digests}, digest) = 0 then value end)), '[]')
  from (select to_json(found) as value from ${query} found offset 0) found,
    lateral (
      select encode(sha256(convert_to(value::text, 'UTF8')), 'base64') as digest offset 0) digested)`;

export const digestsOf = known => [...(known?.keys() ?? [])].join();

// Gives the next `known`: a Map from each digest to its row, in the query's order. The rows must
// differ from one another. Later reads share them, so nobody may change one.
export const withKnownRows = (known, sent, convert = row => row) =>
  new Map(sent.map(([digest, row]) => [digest, row ? convert(row) : known.get(digest)]));
