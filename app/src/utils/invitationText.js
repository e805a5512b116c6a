// What is handed to an invited person. It never names the child: that is the other half of the key.
import escapeHtml from 'escape-html';
import { links } from '../../../rules/links.js';
import { formatPhone } from '../../../rules/phone.js';
import { formatLocalDate } from './dates';
import { t } from './i18n';

const OPENING = "You are invited to a child's visits, records and messages at the clinic.";

const terms = ({ expiresAt }) =>
  `The app will ask for the child's name and date of birth. The code works once, until ${formatLocalDate(expiresAt)}.`;

const senderOf = ({ name, phone }) => [name, formatPhone(phone)].filter(Boolean).join(' · ');

export const invitationMessage = (invitation, appUrl, practice) =>
  [
    OPENING,
    `Open ${appUrl}${links.invitation(invitation.code)}`,
    `Or enter this code in the app: ${invitation.code}`,
    terms(invitation),
    senderOf(practice),
  ]
    .filter(Boolean)
    .join('\n\n');

const STYLE = `body { font: 12pt/1.4 sans-serif }
  section { break-inside: avoid; border-bottom: 1px dashed; padding: 8mm 0 }
  h1 { font-size: 14pt } code { font-size: 24pt }`;

const slip = (appUrl, practice) => invitation =>
  `<section>
    <strong>${escapeHtml(senderOf(practice))}</strong>
    <h1>${escapeHtml(invitation.fullName ? t('Invitation for {{name}}', { name: invitation.fullName }) : t('Invitation'))}</h1>
    <p>${OPENING}</p>
    <p>Open ${escapeHtml(appUrl)}, sign up or sign in, and choose "Enter an invitation code".</p>
    <code>${escapeHtml(invitation.code)}</code>
    <p>${terms(invitation)}</p>
  </section>`;

// Slips to cut apart. An invitation may have the `fullName` of whom it is for.
export const invitationSlips = (invitations, appUrl, practice) =>
  `<meta charset="utf-8"><title>Invitation</title><style>${STYLE}</style>${invitations.map(slip(appUrl, practice)).join('')}`;
