// For a route's `roles`.
export const PUBLIC = 'public';
export const SIGNED_IN = ['guardian', 'doctor', 'staff', 'admin'];
