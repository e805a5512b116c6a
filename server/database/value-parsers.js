import pg from 'pg';

const { builtins } = pg.types;

// How both kinds of database hand values to JavaScript.
export const valueParsers = new pg.TypeOverrides();
// pg would turn a calendar date into local midnight, which is another day in some zones.
valueParsers.setTypeParser(builtins.DATE, text => text);
valueParsers.setTypeParser(builtins.INT8, Number);
valueParsers.setTypeParser(builtins.NUMERIC, Number);
