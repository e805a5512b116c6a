// What is handed to an invited person. The server words it, in that person's languages.
import escapeHtml from 'escape-html';
import { links } from '../../../rules/links.js';
import { formatPhone } from '../../../rules/phone.js';
import { t } from './i18n';

const senderOf = ({ name, phone }) => [name, formatPhone(phone)].filter(Boolean).join(' · ');

export const invitationMessage = (invitation, appUrl, practice) =>
  [
    ...invitation.wordings.map(({ message }) => message),
    appUrl + links.invitation(invitation.code),
    invitation.code,
    senderOf(practice),
  ]
    .filter(Boolean)
    .join('\n\n');

const STYLE = `body { font: 12pt/1.4 sans-serif }
  section { break-inside: avoid; border-bottom: 1px dashed; padding: 8mm 0 }
  h1 { font-size: 14pt } code { font-size: 24pt }`;

const element = (tag, text) => `<${tag}>${escapeHtml(text)}</${tag}>`;

function slipOf({ wordings, code }, appUrl, practice) {
  const parts = [
    element('strong', senderOf(practice)),
    ...wordings.flatMap(({ title, slip }) => [element('h1', title), element('p', slip)]),
    element('p', appUrl),
    element('code', code),
  ];
  return `<section>${parts.join('\n')}</section>`;
}

// A page of slips to cut apart.
export const invitationSlips = (invitations, appUrl, practice) =>
  [
    '<meta charset=utf-8>',
    element('title', t('Invitation')),
    `<style>${STYLE}</style>`,
    ...invitations.map(invitation => slipOf(invitation, appUrl, practice)),
  ].join('');
