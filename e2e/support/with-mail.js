import { startMailbox } from '../../server/testing/mailbox.js';
import { test as base } from './fixtures.js';

// The practice sends its mail to a real SMTP server, the `mailbox`.
export const testWithMail = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  mailbox: async ({}, use) => {
    const mailbox = await startMailbox();
    await use(mailbox);
    await mailbox.stop();
  },
  variables: ({ mailbox }, use) => use(mailbox.variables),
});
