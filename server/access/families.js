// A family is an account that someone signs in to, or only an entry that the desk keeps.
import { sql } from 'kysely';

export const usesApp = user => !user.keptByDesk;

// The same question as a SQL condition on `users`, or on an alias of it.
export const isAccount = (table = 'users') => sql`not ${sql.ref(`${table}.keptByDesk`)}`;

// Someone who has signed in keeps their own name, phone and address.
export const deskMayEdit = family => family.keptByDesk;

// The desk's typing alone links no child to someone who can sign in. They are invited instead.
export const mustAcceptChildren = usesApp;
