import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { msg } from '../../rules/text.js';
import { invalid } from '../http/refusal.js';

// A number as typed, in E.164, with any extension as a tel: link writes it. A missing or cleared one
// passes through.
export function readPhone(typed, { PHONE_REGION }, field = 'phone') {
  if (!typed) return typed;
  const phone = parsePhoneNumberFromString(typed, PHONE_REGION);
  if (phone?.isPossible()) return phone.ext ? `${phone.number};ext=${phone.ext}` : phone.number;
  throw invalid({
    [field]: msg(
      'Enter the whole phone number, with its area code. Start an international number with +.',
    ),
  });
}
