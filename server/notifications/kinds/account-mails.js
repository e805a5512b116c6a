// Each mail is a list of its subject and then its paragraphs. They name nobody, because an address
// may be mistyped, and a name is text that a stranger can choose.
import { CODE_MINUTES } from '../../../rules/limits.js';
import { msg } from '../../../rules/text.js';

const NOT_YOU = msg('If that was not you, call your clinic now.');
const NOT_EXPECTED = msg('If you did not expect this, tell the practice now.');

const codeParagraphs = code => [
  code,
  msg('It works once, for {{minutes}} minutes. The clinic will never ask you for it.', {
    minutes: CODE_MINUTES,
  }),
  msg('If you did not ask for a code, you can ignore this email.'),
];

export const signInCodeMail = code => [
  msg('Your code to sign in'),
  msg('Enter this code in the Pediatric Telemedicine app to sign in:'),
  ...codeParagraphs(code),
];

export const addressCodeMail = code => [
  msg('Your code to confirm your email'),
  msg('Enter this code in the Pediatric Telemedicine app to confirm your email:'),
  ...codeParagraphs(code),
];

export const passwordChangedMail = [
  msg('Your password was changed'),
  msg(
    'The password of your Pediatric Telemedicine account was changed, and your other devices were signed out.',
  ),
  msg('If that was not you, choose "Forgot password?" in the app now, and tell your clinic.'),
];

export const passwordSetMail = ({ mustChangePassword }) => [
  msg('An admin set your password'),
  msg('An admin of your practice set the password of your Pediatric Telemedicine account.'),
  mustChangePassword
    ? msg('Sign in with it, and the app will ask you to choose a new one.')
    : msg('Sign in with it, and choose your own in Settings.'),
  NOT_EXPECTED,
];

export const addressChangedMail = [
  msg('Your email was changed'),
  msg(
    'Your Pediatric Telemedicine account now uses another email. You can no longer sign in with this one.',
  ),
  NOT_YOU,
];

export const accountDeletedMail = [
  msg('Your account was deleted'),
  msg('Your Pediatric Telemedicine account was deleted, and all of its devices were signed out.'),
  NOT_YOU,
];

export const authenticatorMails = {
  added: [
    msg('You added an authenticator app'),
    msg('Signing in to Pediatric Telemedicine now takes a code from your authenticator app.'),
    NOT_EXPECTED,
  ],
  removed: [
    msg('You removed your authenticator app'),
    msg('Signing in to Pediatric Telemedicine no longer takes its code.'),
    NOT_EXPECTED,
  ],
  cleared: [
    msg('An admin removed your authenticator app'),
    msg('Sign in to Pediatric Telemedicine with your password, and add it again in Settings.'),
    NOT_EXPECTED,
  ],
};

export const testMail = [
  msg('Your test email'),
  msg('Email from Pediatric Telemedicine works. If this went to spam, check SPF and DKIM.'),
];
