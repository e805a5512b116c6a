import { test as base, expect } from '@playwright/test';
import { MONDAY_MORNING, startPractice } from '../../server/testing/practice.js';

export const DESK = { width: 1280, height: 800 };

// Writes the session where the app keeps it, from a page of the server's that is not the app.
async function signInto(page, url, { token, user }) {
  await page.goto(`${url}/health`);
  await page.evaluate(
    session => {
      const area = session.user.role === 'guardian' ? localStorage : sessionStorage;
      area.setItem('session', JSON.stringify(session));
    },
    { token, user },
  );
}

export const test = base.extend({
  // For test.use: the server's time at the start, and its settings.
  now: [MONDAY_MORNING, { option: true }],
  variables: [{}, { option: true }],

  practice: async ({ now, variables }, use) => {
    const practice = await startPractice({ now, variables });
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
      if (person) await signInto(page, practice.url, person);
      await before?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'errors in the page').toEqual([]);
  },
});
