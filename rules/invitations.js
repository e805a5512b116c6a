export const INVITATION_DAYS = 14;
export const INVITATION_CODE_LENGTH = 12;
// Wrong names or birth dates, in all, that end an invitation or a first sign-in by code.
export const MAX_WRONG_ANSWERS = 5;
export const MAX_GUARDIANS = 10;

// Crockford's base 32 has no two signs that look alike.
export const INVITATION_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

// A code as it is compared, from a code as people type or paste it.
export const plainInvitationCode = typed =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

export const formatInvitationCode = code => code.match(/.{1,4}/g).join('-');
