import path from 'node:path';
import { isSupportedCountry } from 'libphonenumber-js';
import * as z from 'zod';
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
  MAIL_FROM: z.string().optional(),
  MAIL_DIR: folder.optional(),
  PHONE_REGION: z
    .string()
    .toUpperCase()
    .refine(isSupportedCountry, 'Give a two-letter country code, such as US.')
    .default('US'),
  ICE_SERVERS: iceServers.default([]),
  RATE_LIMIT_FACTOR: z.coerce.number('Give a number above 0.').positive().default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const NEEDS = [
  ['ADMIN_EMAIL', 'ADMIN_PASSWORD'],
  ['ADMIN_PASSWORD', 'ADMIN_EMAIL'],
];

export function readSettings(variables) {
  const given = Object.entries(variables).filter(([, value]) => value?.trim());
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  const problems = error
    ? error.issues.map(issue => `${issue.path[0]}: ${issue.message}`)
    : NEEDS.filter(([name, needed]) => data[name] && !data[needed]).map(
        ([name, needed]) => `${needed}: Set it too, since ${name} is set.`,
      );
  if (problems.length > 0) throw new Error(`A setting is wrong.\n${problems.join('\n')}`);
  return data;
}
