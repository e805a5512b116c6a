import { PASSWORD } from '../../server/testing/people.js';
import { button, field } from './locators.js';

export async function signIn(page, email, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}
