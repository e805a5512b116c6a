import { ROLES } from '../../rules/roles.js';

// For a route's `roles`.
export const PUBLIC = 'public';
export const SIGNED_IN = ROLES;
