import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import * as z from 'zod';
import { memoized } from '../../rules/memoized.js';
import { SOURCE_LANGUAGE } from '../../rules/translator.js';
import { catalogs, LANGUAGES } from '../http/language.js';
import { listOf, text } from '../http/replies.js';
import { PUBLIC } from '../http/roles.js';

// A first screen waits for its catalog, so each is compressed as far as it goes, once.
const filesOf = memoized(async language => {
  const identity = Buffer.from(JSON.stringify({ language, sentences: catalogs[language].app }));
  const [br, gzip] = await Promise.all(
    [zlib.brotliCompress, zlib.gzip].map(compress => promisify(compress)(identity)),
  );
  return { br, gzip, identity, etag: `W/"${createHash('sha256').update(identity).digest('hex')}"` };
});

export const languageRoutes = [
  {
    method: 'GET',
    path: '/languages',
    summary: 'List the languages that the app and its mail come in',
    roles: PUBLIC,
    reply: listOf(z.strictObject({ code: text, name: text })),
    handle: () => ({ items: LANGUAGES.map(code => ({ code, name: catalogs[code].name })) }),
  },
  {
    method: 'GET',
    path: '/languages/:code',
    summary: "Download the app's sentences in a language, or English's if there is no such one",
    roles: PUBLIC,
    params: z.object({ code: z.string() }),
    reply: z.strictObject({ language: text, sentences: z.record(text, text) }),
    produces: 'application/json',
    async handle(_context, { params: { code }, request, response }) {
      const files = await filesOf(LANGUAGES.includes(code) ? code : SOURCE_LANGUAGE);
      const encoding = ['br', 'gzip'].find(name => request.acceptsEncodings(name));
      if (encoding) response.set('Content-Encoding', encoding);
      response.set({ 'Cache-Control': 'no-cache', ETag: files.etag }).vary('Accept-Encoding');
      response.type('json').send(files[encoding ?? 'identity']);
    },
  },
];
