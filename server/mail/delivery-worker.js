// Runs in a worker thread: composing a mail takes several times the CPU of the booking behind it.
import ical from 'ical-generator';
import { workerData as settings } from 'piscina';
import { createTransport } from './transport.js';

const send = createTransport(settings);

// `calendar` is ical-generator's data. Gives nothing, or what went wrong: a thrown error would lose
// the mail server's answer on its way between the threads.
export default async function deliver({ calendar, ...message }) {
  const icalEvent = calendar && { method: calendar.method, content: `${ical(calendar)}\r\n` };
  try {
    await send({ ...message, icalEvent });
  } catch ({ name, code, command, response, responseCode, message }) {
    // The token server's refusal comes as the error's message.
    const tokenRefusal = command === 'AUTH XOAUTH2' ? message : undefined;
    return { name, code, command, response: response ?? tokenRefusal, responseCode };
  }
}
