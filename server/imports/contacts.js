// Email addresses and phone numbers as offices keep them. `warn` is told of whatever is not saved.
import addressparser from 'nodemailer/lib/addressparser';
import { formatPhone } from '../../rules/phone.js';
import { email } from '../../rules/schemas/common.js';
import { msg } from '../../rules/text.js';
import { readPhone } from '../users/phone.js';
import { asDigits, cleanCell, isPlaceholder, shortened } from './cells.js';

export const MAX_PHONES = 2;
const MAX_CONTACT_LENGTH = 600;

const NOBODY =
  /^(no|none|no[-_.]?(e-?mail|mail|reply|address)|n\/a|null|unknown|declined|refused|nobody|dummy|do[-_.]?not[-_.]?(reply|e?mail)|not[-_.]?(provided|given|available)|x{3,})\d*@/;
const NOWHERE =
  /@(no|none|na|no-?e?mail|unknown|null|declined|refused|nowhere|fake)\.(com|net|org)$|\.(invalid|none)$|^(na|test|email|x)@(\4|e?mail|gmail|example)\./;
const NO_NUMBER = /^1?((\d)\2{6,}|1234567890|\d{3}(0{7}|9{7}))$/;
// A space alone separates two numbers only where both are whole: "212-555-0153 H: 212-555-0154".
const BETWEEN_PHONES =
  /[/;,|&]| or | and |(?<=\d{3}\D{0,2}\d{3}\D?\d{4}(?: \(\w+\))?) (?=(?:[a-z]+:? )?\(?\d{3}\D{0,2}\d{3}\D?\d{4})/i;

export const isPlaceholderEmail = address => NOBODY.test(address) || NOWHERE.test(address);

const linesOf = (cell = '') => cell.split('\n').map(cleanCell).filter(Boolean).join('; ');

// Without brackets, the parser would take "pat smith@example.org" for Pat at smith@example.org.
function addressesIn(text) {
  if (text.length > MAX_CONTACT_LENGTH) return [text];
  const list = text
    .replace(/mailto:|\([^@)]*\)/gi, '')
    .replace(/(@[\w-]+\.[\w.-]*\w)(?: or | and |[ /|]+)/gi, '$1,');
  const typed = ({ name, address }) => (text.includes('<') ? address : `${name} ${address}`.trim());
  return addressparser(list, { flatten: true })
    .map(typed)
    .filter(part => !isPlaceholder(part));
}

export function readEmail(cell, warn) {
  const text = linesOf(cell);
  if (isPlaceholder(text)) return null;
  const listed = addressesIn(text.normalize('NFKC'));
  let kept = null;
  for (const typed of listed.length > 0 ? listed : [text]) {
    if (isPlaceholderEmail(typed.toLowerCase())) continue;
    const address = email.safeParse(typed).data;
    if (!address) {
      warn(
        msg('"{{cell}}" is not an email address, so it is left out.', { cell: shortened(typed) }),
      );
    } else if (kept && kept !== address) {
      warn(msg('{{email}} is left out, because each parent has one email.', { email: address }));
    } else kept = address;
  }
  return kept;
}

function phoneOrNull(text, settings) {
  try {
    return /\de\+?\d+$/i.test(text) ? null : readPhone(text, settings);
  } catch {
    return null;
  }
}

const isNoNumber = text => isPlaceholder(text) || NO_NUMBER.test(text.replace(/\D/g, ''));

function phonesIn(cell, settings, warn) {
  const text = asDigits(linesOf(cell));
  if (isNoNumber(text)) return [];
  const parts = (text.length > MAX_CONTACT_LENGTH ? [text] : text.split(BETWEEN_PHONES))
    .map(part => part.trim())
    .filter(part => !isNoNumber(part));
  const numbers = parts.map(part => phoneOrNull(part, settings));
  // "212/555-0154" is one number, and so is "212-555-0154, ext. 3".
  const mayBeOne = numbers.length > 1 && (!numbers[0] || /^(ext|x)/i.test(parts[1]));
  const whole = mayBeOne && phoneOrNull(text, settings);
  if (whole && !numbers.includes(whole)) return [whole];
  for (const part of parts.filter((_, index) => !numbers[index])) {
    warn(
      msg(
        '"{{cell}}" is not a whole phone number, so it is left out. Start an international number with +.',
        { cell: shortened(part) },
      ),
    );
  }
  return numbers.filter(Boolean);
}

export function readPhones(cells, settings, warn) {
  const numbers = [...new Set(cells.flatMap(cell => phonesIn(cell, settings, warn)))];
  numbers.slice(MAX_PHONES).forEach(number => warn(phoneLeftOut(number)));
  return numbers.slice(0, MAX_PHONES);
}

export const phoneLeftOut = number =>
  msg('{{phone}} is left out, because each parent has two phone numbers at most.', {
    phone: formatPhone(number),
  });
