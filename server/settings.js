import path from 'node:path';
import { isSupportedCountry } from 'libphonenumber-js';
import parseAddresses from 'nodemailer/lib/addressparser';
import * as z from 'zod';
import { IDLE_MINUTES } from '../rules/idle.js';
import { newPassword } from '../rules/schemas/accounts.js';
import { email } from '../rules/schemas/common.js';
import { iceServers } from './calls/ice-servers.js';

const folder = z.string().transform(value => path.resolve(value));

const commaList = item =>
  z
    .string()
    .transform(value => value.split(',').map(part => part.trim()))
    .pipe(z.array(item));

const proxy = z
  .union(
    [z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    'Give addresses or ranges, such as 10.0.0.5,10.1.0.0/16.',
  )
  .refine(range => !range.endsWith('/0'), 'Name the proxies, or anyone could pose as any client.');

const origin = z
  .url({ protocol: /^https?$/, error: 'Give addresses such as http://localhost:8081.' })
  .transform(address => new URL(address).origin);

const publicUrl = z
  .url({ protocol: /^https?$/, error: 'Give an address such as https://clinic.example.org.' })
  .refine(address => /^https?:\/\/[^/?#@]+\/?$/.test(address.trim()), 'Give it without a path.')
  .transform(address => new URL(address).origin);

const twoOrMore = z.coerce
  .number('Give a whole number, 2 or more.')
  .int('Give a whole number, 2 or more.')
  .min(2, 'Give a whole number, 2 or more.');

const mailbox = z
  .string()
  .refine(
    typed => email.safeParse(parseAddresses(typed)[0]?.address).success,
    'Give an email address, such as Front desk <desk@example.org>.',
  );

// The client's secret is sent there.
const tokenUrl = z
  .url('Give an https:// address.')
  .regex(/^(https:|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/, 'Give an https:// address.');

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('Give a number from 0 to 65535.').int().min(0).max(65535).default(3000),
  TRUST_PROXY: commaList(proxy).prefault('loopback'),
  PUBLIC_URL: publicUrl.optional(),
  WEB_ORIGINS: commaList(origin).optional(),
  DATA_DIR: folder.prefault('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Give a postgres:// address.')
    .optional(),
  ADMIN_EMAIL: email.optional(),
  ADMIN_PASSWORD: newPassword.optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'Give an smtp:// or smtps:// address.' })
    .optional(),
  SMTP_OAUTH_TOKEN_URL: tokenUrl.optional(),
  SMTP_OAUTH_CLIENT_ID: z.string().trim().optional(),
  SMTP_OAUTH_CLIENT_SECRET: z.string().trim().optional(),
  SMTP_OAUTH_REFRESH_TOKEN: z.string().trim().optional(),
  SMTP_OAUTH_SCOPE: z.string().trim().default('https://outlook.office365.com/.default'),
  MAIL_FROM: z.string().optional(),
  MAIL_REPLY_TO: mailbox.optional(),
  // Microsoft 365 allows 30 a minute, and Google Workspace 2,000 a day.
  MAIL_PER_MINUTE: twoOrMore.default(30),
  MAIL_PER_DAY: twoOrMore.default(2000),
  MAIL_DIR: folder.optional(),
  BACKUP_PUBLIC_KEY: z
    .string()
    .trim()
    .regex(/^age1[0-9a-z]+$/, 'Give the public key from age-keygen, which starts with age1.')
    .optional(),
  BACKUPS_KEPT: z.coerce.number('Give a whole number above 0.').int().positive().default(14),
  PHONE_REGION: z
    .string()
    .toUpperCase()
    .refine(isSupportedCountry, 'Give a two-letter country code, such as US.')
    .default('US'),
  ICE_SERVERS: iceServers.default([]),
  STAFF_IDLE_MINUTES: twoOrMore.max(1e6).default(IDLE_MINUTES),
  RATE_LIMIT_FACTOR: z.coerce.number('Give a number above 0.').positive().default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const NEEDS = [
  ['ADMIN_EMAIL', 'ADMIN_PASSWORD'],
  ['ADMIN_PASSWORD', 'ADMIN_EMAIL'],
  ['SMTP_OAUTH_TOKEN_URL', 'SMTP_URL'],
  ['SMTP_OAUTH_TOKEN_URL', 'SMTP_OAUTH_CLIENT_ID'],
  ['SMTP_OAUTH_TOKEN_URL', 'SMTP_OAUTH_CLIENT_SECRET'],
  ['SMTP_OAUTH_CLIENT_ID', 'SMTP_OAUTH_TOKEN_URL'],
];

function missingFrom(settings) {
  const missing = NEEDS.filter(([name, needed]) => settings[name] && !settings[needed]).map(
    ([name, needed]) => `${needed}: Set it too, since ${name} is set.`,
  );
  if (settings.SMTP_OAUTH_TOKEN_URL && settings.SMTP_URL && !new URL(settings.SMTP_URL).username) {
    missing.push('SMTP_URL: Name the mailbox, as in smtp://desk%40example.org@host:587.');
  }
  return missing;
}

export function readSettings(variables) {
  const given = Object.entries(variables).filter(([, value]) => value?.trim());
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  const problems = error
    ? error.issues.map(issue => `${issue.path[0]}: ${issue.message}`)
    : missingFrom(data);
  if (problems.length > 0) throw new Error(`A setting is wrong.\n${problems.join('\n')}`);
  return data;
}
