import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

// A stored number as people read it. No number gives no text.
export const formatPhone = e164 =>
  e164 ? (parsePhoneNumberFromString(e164)?.formatInternational() ?? e164) : '';
