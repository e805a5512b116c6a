import { createHmac } from 'node:crypto';
import * as z from 'zod';

const ADDRESS =
  /^(stuns?|turns?):(\[[\da-f:]+\]|[a-z\d][a-z\d.-]*)(?::(\d{1,5}))?(\?transport=(?:udp|tcp))?$/;
const WITH_LOGIN = /^(turns?:)(?:\/\/)?([^:]+):(.+)@([^@]+)$/i;
const HOW =
  'Give addresses such as stun:turn.example.org or turn:USER:PASSWORD@turn.example.org:3478, ' +
  'with commas between them, or a JSON list of {"urls", "username", "credential"}.';

// A bad address stops the server from starting. Otherwise it would show only once a call fails.
function isAddress(url) {
  const [, scheme, , port = 3478, transport] = ADDRESS.exec(url) ?? [];
  return Boolean(scheme) && port > 0 && port < 65536 && !(transport && scheme.startsWith('stun'));
}

const address = z
  .string(HOW)
  .transform(url => url.trim().toLowerCase().replace('://', ':').replace(/\/$/, ''))
  .refine(isAddress, HOW);

const canLogIn = ({ urls, username, credential, secret }) =>
  secret || (username && credential) || urls.every(url => url.startsWith('stun'));

const server = z
  .object(
    {
      urls: z.preprocess(urls => [urls].flat(), z.array(address).min(1, HOW)),
      username: z.string(HOW).optional(),
      credential: z.string(HOW).optional(),
      secret: z.string(HOW).optional(),
    },
    HOW,
  )
  .refine(canLogIn, 'A TURN server needs a username and a credential, or a secret.');

function fromWord(word) {
  if (typeof word !== 'string') return word;
  const [, scheme, username, credential, host] = WITH_LOGIN.exec(word) ?? [];
  return scheme ? { urls: scheme + host, username, credential } : { urls: word };
}

function toList(text, context) {
  if (!/^\s*[[{]/.test(text)) return text.match(/[^\s,]+/g)?.map(fromWord);
  try {
    const value = JSON.parse(text);
    return [value.iceServers ?? value].flat().map(fromWord);
  } catch {
    context.addIssue(`This is not valid JSON. ${HOW}`);
  }
}

// The ICE_SERVERS setting. Its errors never repeat the value, which may hold a password.
export const iceServers = z.string().transform(toList).pipe(z.array(server, HOW));

// A secret stays on the server. Each caller gets a login made from it, which ends with the token.
export function iceServersUntil(servers, expiresAt, roomName) {
  return servers.map(({ secret, ...rest }) => {
    if (!secret) return rest;
    const username = `${Math.floor(expiresAt / 1000)}:${roomName}`;
    const credential = createHmac('sha1', secret).update(username).digest('base64');
    return { ...rest, username, credential };
  });
}
