import { pbkdf2, randomInt } from 'node:crypto';
import { promisify } from 'node:util';
import {
  formatInvitationCode,
  INVITATION_ALPHABET,
  INVITATION_CODE_LENGTH,
} from '../../rules/invitations.js';

// A backup holds the hashes and the server's key, so it is the code's 60 bits and these rounds that
// keep it from being found within its 14 days.
const ROUNDS = 1000;

export const digestOfInvitationCode = async plainCode =>
  (await promisify(pbkdf2)(plainCode, 'invitation', ROUNDS, 32, 'sha256')).toString('base64');

export async function newInvitationCode() {
  const randomSign = () => INVITATION_ALPHABET[randomInt(INVITATION_ALPHABET.length)];
  const plain = Array.from({ length: INVITATION_CODE_LENGTH }, randomSign).join('');
  return { code: formatInvitationCode(plain), codeDigest: await digestOfInvitationCode(plain) };
}
