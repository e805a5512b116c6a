import path from 'node:path';
import { isSupportedCountry } from 'libphonenumber-js';
import * as z from 'zod';
import { newPassword } from '../rules/schemas/accounts.js';
import { email } from '../rules/schemas/common.js';

const folder = z.string().transform(value => path.resolve(value));

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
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
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export function readSettings(variables) {
  const given = Object.entries(variables).filter(([, value]) => value?.trim());
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(issue => `${issue.path[0]}: ${issue.message}`);
    throw new Error(`A setting is wrong.\n${problems.join('\n')}`);
  }
  return data;
}
