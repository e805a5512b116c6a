import { test as base, expect } from '@playwright/test';
import { MONDAY_MORNING, startPractice } from '../../server/testing/practice.js';

export const DESK = { width: 1280, height: 800 };

// Runs in the page, ahead of the app: writes the session where the app keeps it.
function keepSession(session) {
  const area = session.user.role === 'guardian' ? localStorage : sessionStorage;
  area.setItem('session', JSON.stringify(session));
}

export const test = base.extend({
  // For test.use: the server's time at the start, its settings, and whether it keeps to the embedded
  // database when the run has a PostgreSQL, on which a test starts seconds sooner.
  now: [MONDAY_MORNING, { option: true }],
  variables: [{}, { option: true }],
  embedded: [false, { option: true }],

  practice: async ({ now, variables, embedded }, use) => {
    // Tests move the clock by hours, which would sign the staff out.
    const neverIdle = { STAFF_IDLE_MINUTES: '1000000' };
    const practice = await startPractice({
      now,
      variables: { ...neverIdle, ...variables },
      embedded,
    });
    await use(practice);
    await practice.stop();
  },

  // openAs(person) gives a page in a browser of its own, signed in, or not if `person` is null.
  // `before(page)` runs ahead of the app; other options are those of browser.newContext.
  openAs: async ({ browser, practice }, use) => {
    const contexts = [];
    const pageErrors = [];

    await use(async (person, { path = '/', before, ...options } = {}) => {
      const context = await browser.newContext({ baseURL: practice.url, ...options });
      contexts.push(context);
      context.on('weberror', failure => pageErrors.push(failure.error().stack));
      const page = await context.newPage();
      // React catches an error in a screen, and only logs it.
      page.on('console', message => {
        if (/^\w*Error\b/.test(message.text())) pageErrors.push(message.text());
      });
      await before?.(page);
      const signIn =
        person &&
        (await page.addInitScript(keepSession, { token: person.token, user: person.user }));
      await page.goto(path);
      // A reload finds only what the app has kept.
      await signIn?.dispose();
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'errors in the page').toEqual([]);
  },
});
