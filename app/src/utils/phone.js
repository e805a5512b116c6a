import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

export const formatPhone = e164 => parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
