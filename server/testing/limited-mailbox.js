import { DAY, MINUTE } from '../../rules/calendar.js';
import { startMailbox } from './mailbox.js';

const answer = (responseCode, text) => Object.assign(new Error(text), { responseCode });

// A mail server with the limits and the answers of Microsoft 365 (3 connections, 30 mails a minute)
// and Google Workspace (2,000 a day). While `state.isBlocked`, it refuses the practice.
export async function startLimitedMailbox({ perDay = 2000 } = {}) {
  const state = { connections: 0, overLimit: 0, isBlocked: false };
  const sending = new Set();
  const acceptedAt = [];
  const countWithin = ms => acceptedAt.filter(at => at > Date.now() - ms).length;
  function overLimit(code, text) {
    state.overLimit += 1;
    return answer(code, text);
  }

  const mailbox = await startMailbox({
    onConnect({ id }, done) {
      state.connections += 1;
      done(
        sending.add(id).size > 3 && overLimit(432, '4.3.2 Concurrent connections limit exceeded'),
      );
    },
    onClose: ({ id }) => sending.delete(id),
    onMailFrom(_address, _session, done) {
      if (state.isBlocked) return done(answer(550, '5.1.8 Access denied, bad outbound sender'));
      if (countWithin(MINUTE) >= 30)
        return done(overLimit(421, '4.4.2 Message submission rate exceeded'));
      if (countWithin(DAY) >= perDay)
        return done(overLimit(550, '5.4.5 Daily user sending limit exceeded'));
      acceptedAt.push(Date.now());
      done();
    },
  });
  const variables = { ...mailbox.variables, MAIL_PER_MINUTE: '', MAIL_PER_DAY: String(perDay) };
  return { ...mailbox, variables, state };
}
