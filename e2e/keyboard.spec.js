import { bookedFamily, MID_MORNING } from '../server/testing/queue.js';
import { DESK, expect, test } from './support/index.js';
import { button, field, row, tab, title } from './support/locators.js';

test.use({ now: MID_MORNING });

const hasFocus = target => target.evaluate(element => element.contains(document.activeElement));

// Every stop on the way must be on screen and show its ring.
async function tabTo(page, target) {
  await expect(target).toBeVisible();
  for (let stops = 0; stops < 60 && !(await hasFocus(target)); stops++) {
    await page.keyboard.press('Tab');
    const isSeen = await page.evaluate(() => {
      const { activeElement: at, body } = document;
      if (at === body) return true;
      return !at.closest('[aria-hidden=true]') && getComputedStyle(at).outlineStyle === 'solid';
    });
    expect(isSeen, 'a visible focus').toBe(true);
  }
  await expect(target).toBeFocused();
}

async function press(page, target, key = 'Enter') {
  await tabTo(page, target);
  await page.keyboard.press(key);
}

test('the desk checks in and opens a visit by keyboard, and Back restores the focus', async ({
  practice,
  openAs,
}) => {
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  await bookedFamily(practice, doctor, 10);
  const page = await openAs(desk, { viewport: DESK });
  await press(page, button(page, 'Check in: Mia Rivera'), 'Space');
  await expect(button(page, 'Undo check-in: Mia Rivera')).toBeVisible();

  const appointment = page.getByRole('link', { name: /Mia Rivera/ });
  await press(page, appointment);
  await expect(title(page, 'Appointment')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Back')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(appointment).toBeFocused();

  for (const [name, key] of [
    ['Messages', 'Space'],
    ['Queue', 'Enter'],
  ]) {
    await press(page, tab(page, name), key);
    await expect(title(page, name)).toBeVisible();
    await expect(tab(page, name)).toBeFocused();
  }
});

test('a sheet holds the focus, and gives it back', async ({ practice, openAs }) => {
  const page = await openAs(await practice.addDesk(), { path: '/app/desk', viewport: DESK });
  const opener = row(page, 'Register a family');
  const name = field(page, "Guardian's full name");
  const sheet = page.getByRole('dialog');
  await press(page, opener);
  await expect(name).toBeFocused();
  await page.keyboard.type('Dewi');
  for (const key of [...Array(8).fill('Tab'), ...Array(8).fill('Shift+Tab')]) {
    await page.keyboard.press(key);
    expect(await hasFocus(sheet), `inside after ${key}`).toBe(true);
  }

  await tabTo(page, name);
  await page.keyboard.press('Escape');
  await press(page, button(page, 'Keep editing'));
  await expect(name).toBeFocused();
  await expect(sheet).toHaveAccessibleName('Register a family');
  await page.keyboard.press('Escape');
  await press(page, button(page, 'Discard'), 'Space');
  await expect(opener).toBeFocused();
});
