import { radio } from './locators.js';

export const choice = (page, name) => page.getByRole('radio', { name });

export const slot = (page, time) => radio(page, time);

export const allSlots = page => choice(page, /^\d+:\d\d [AP]M$/);

// From the first step, for a practice with one doctor, to the list of a day's slots.
export async function openDay(page, day = 'Monday, March 8') {
  await choice(page, 'In clinic').click();
  await choice(page, `${day},`).click();
}

export const upcomingOf = async person =>
  (await person.ok.get('/appointments?view=upcoming')).items;
