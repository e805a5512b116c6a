import { CODE_MINUTES } from '../../../rules/limits.js';

// These name nobody: an address may be mistyped, and a name is text that a stranger can choose.
const mail = (subject, ...paragraphs) => ({ subject, text: `${paragraphs.join('\n\n')}\n` });

export const codeMail = (code, purpose) =>
  mail(
    `Your code to ${purpose}`,
    `Enter this code in the Pediatric Telemedicine app to ${purpose}:`,
    code,
    `It works once, for ${CODE_MINUTES} minutes. The clinic will never ask you for it.`,
    'If you did not ask for a code, you can ignore this e-mail.',
  );

export const passwordChangedMail = mail(
  'Your password was changed',
  'The password of your Pediatric Telemedicine account was changed, and your other devices were signed out.',
  'If that was not you, choose "Forgot password?" in the app now, and tell your clinic.',
);

export const addressChangedMail = mail(
  'Your e-mail address was changed',
  'Your Pediatric Telemedicine account now uses another e-mail address. This one no longer signs in.',
  'If that was not you, call your clinic now.',
);

export const accountDeletedMail = mail(
  'Your account was deleted',
  'Your Pediatric Telemedicine account was deleted, and all of its devices were signed out.',
  'If that was not you, call your clinic now.',
);
