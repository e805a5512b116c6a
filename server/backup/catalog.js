import pg from 'pg';

export const quoted = pg.escapeIdentifier;

// Everything is read from the catalog, so a new table or column needs no change here.
export const OUR_RELATIONS = `
  select oid, relname, relkind from pg_class
  where relnamespace = current_schema()::regnamespace
    and relname not like 'kysely\\_migration%'
    and oid not in (select objid from pg_depend where classid = 'pg_class'::regclass and deptype = 'e')`;

// Gives `{ table: { column: type } }`, without generated columns.
export async function readTables(connection) {
  const { rows } = await connection.query(`
    select relname, json_object_agg(attname, format_type(atttypid, atttypmod) order by attnum) as types
    from (${OUR_RELATIONS}) ours join pg_attribute on attrelid = ours.oid
    where relkind = 'r' and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
  return Object.fromEntries(rows.map(({ relname, types }) => [relname, types]));
}

export async function beginLongTransaction(connection, mode) {
  await connection.query(`
    begin ${mode};
    set local statement_timeout = 0;
    set local idle_in_transaction_session_timeout = 0;
    set local datestyle = ISO;
    set local intervalstyle = postgres;
    set local extra_float_digits = 3`);
}
