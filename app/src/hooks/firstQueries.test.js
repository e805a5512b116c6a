import { QueryClient } from '@tanstack/react-query';
import axios, { AxiosError } from 'axios';
import { writeSession } from '../services/deviceStorage';
import { whenIdle } from '../services/queryCache';
import { queryKeys } from '../services/queryKeys';
import { endSession, restoreSession, session, startSession } from '../services/session';
import { askAhead, prefetchFirstQueries } from './firstQueries';

const pat = { id: 'pat', role: 'staff' };
const sam = { id: 'sam', role: 'staff' };

let tokensSent;

// The server answers with the token that it got, and refuses the token 'ended'.
async function answer(config) {
  const token = config.headers.Authorization.replace('Bearer ', '');
  tokensSent.push(token);
  if (token !== 'ended') return { status: 200, data: { token } };
  const data = { error: { code: 'unauthorized', message: 'Sign in again.' } };
  throw new AxiosError('Refused', undefined, config, undefined, { status: 401, data });
}

// Its reply has come by the time the session is restored.
async function askAheadWith(saved) {
  await writeSession(saved);
  await askAhead();
  await new Promise(resolve => setTimeout(resolve));
  await restoreSession();
}

async function firstScreenData() {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  prefetchFirstQueries(client, session.getState().user);
  await whenIdle(client);
  return client.getQueryData(queryKeys.queue.desk);
}

beforeEach(() => {
  tokensSent = [];
  axios.defaults.adapter = answer;
  session.setState({ restored: false });
});
afterEach(endSession);

test('the first screen takes the reply that was asked for ahead, once', async () => {
  await askAheadWith({ token: 'pats', user: pat });
  expect(await firstScreenData()).toEqual({ token: 'pats' });
  expect(tokensSent).toEqual(['pats']);
  await firstScreenData();
  expect(tokensSent).toEqual(['pats', 'pats']);
});

test('someone else who signs in meanwhile does not get that reply', async () => {
  await askAheadWith({ token: 'pats', user: pat });
  await startSession({ token: 'sams', user: sam });
  expect(await firstScreenData()).toEqual({ token: 'sams' });
});

test('a session that the server has ended still leads to sign-in', async () => {
  await askAheadWith({ token: 'ended', user: pat });
  expect(await firstScreenData()).toBeUndefined();
  expect(tokensSent).toEqual(['ended', 'ended']);
  expect(session.getState()).toMatchObject({ user: null, token: null });
});
