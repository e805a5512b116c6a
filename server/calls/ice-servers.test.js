import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../settings.js';
import { iceServersUntil } from './ice-servers.js';

const read = ICE_SERVERS => readSettings({ ICE_SERVERS }).ICE_SERVERS;
const stun = { urls: ['stun:a.example.org:3478'] };
const turn = { urls: ['turn:a.example.org?transport=tcp'], username: 'Al', credential: 'P@s:s' };

test('no server is used unless one is named', () => {
  for (const value of [undefined, ' ', '[]']) assert.deepEqual(read(value), []);
});

test('the forms that an operator would write give the same servers', () => {
  for (const value of [
    'stun:a.example.org:3478,turn:Al:P@s:s@a.example.org?transport=tcp',
    ' STUN://A.example.org:3478/ \n turn://Al:P@s:s@a.example.org?transport=tcp, ',
    JSON.stringify([stun, turn]),
    JSON.stringify([stun.urls[0], { ...turn, urls: turn.urls[0] }]),
    JSON.stringify({ iceServers: [stun, turn] }),
  ]) {
    assert.deepEqual(read(value), [stun, turn], value);
  }
  assert.deepEqual(read(JSON.stringify(turn)), [turn]);
  assert.deepEqual(read('stun:[::1]:3478'), [{ urls: ['stun:[::1]:3478'] }]);
});

test('a wrong value is named, and its password is not repeated', () => {
  for (const value of [
    'a.example.org',
    'https://a.example.org',
    'turn:a.example.org',
    'turn:al:hunter2@a.example.org:99999',
    'stun:a.example.org?transport=tcp',
    '[{"urls": "turn:a.example.org", "credential": "hunter2"',
    '[{"urls": "turn:a.example.org", "credential": "hunter2"}]',
    '[{"urls": []}]',
    '[null]',
    '{}',
    ',',
  ]) {
    assert.throws(
      () => read(value),
      ({ message }) => /ICE_SERVERS: /.test(message) && !message.includes('hunter2'),
      value,
    );
  }
});

test('a secret becomes a login that ends with the token', () => {
  const servers = read('{"urls": "turn:a.example.org", "secret": "north"}');
  assert.deepEqual(iceServersUntil(servers, new Date(1_800_000_000_500), 'room'), [
    {
      urls: ['turn:a.example.org'],
      username: '1800000000:room',
      credential: 'NrIVhdZCtKY8UP+WuWE2DWPlYKQ=',
    },
  ]);
});
