import * as z from 'zod';
import { text } from '../http/replies.js';
import { findProblems, PROBLEM_KINDS } from './status.js';
import { sendTestMail } from './test-mail.js';

export const statusRoutes = [
  {
    method: 'GET',
    path: '/admin/status',
    summary: 'List what is wrong with the mail, the disk and the backups',
    roles: ['admin'],
    reply: z.strictObject({
      problems: z.array(z.strictObject({ kind: z.enum(PROBLEM_KINDS), message: text })),
    }),
    handle: async context => ({ problems: await findProblems(context) }),
  },
  {
    method: 'POST',
    path: '/admin/test-mail',
    summary: 'Send yourself a mail, and learn what the mail server did with it',
    roles: ['admin'],
    reply: z.strictObject({ outcome: z.enum(['sent', 'failed', 'waiting']), message: text }),
    handle: (context, { actor }) => sendTestMail(context, actor),
  },
  {
    method: 'GET',
    path: '/practice/mail',
    summary: 'Learn whether mail is failing to go out',
    roles: ['staff'],
    reply: z.strictObject({ isFailing: z.boolean() }),
    handle: async ({ mail }) => ({ isFailing: Boolean(await mail.findProblem()) }),
  },
];
