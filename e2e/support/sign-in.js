import { PASSWORD } from '../../server/testing/people.js';
import { button, field } from './locators.js';

export async function signIn(page, email, password = PASSWORD) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}
