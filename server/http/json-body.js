import getRawBody from 'raw-body';
import { msg } from '../../rules/text.js';
import { invalid, Refusal } from './refusal.js';

const MAX_KILOBYTES = 64;

// Reads the body as JSON whatever its Content-Type, since scripts often omit that. Unlike
// express.json, it refuses an oversized body without reading it to the end.
export async function readJsonBody(request) {
  try {
    const text = await getRawBody(request, {
      length: request.headers['content-length'],
      limit: MAX_KILOBYTES * 1024,
      encoding: 'utf8',
    });
    return text === '' ? {} : JSON.parse(text);
  } catch (error) {
    // Discard the rest of the body, or the client would get a broken pipe instead of the reply.
    request.resume();
    if (error.status !== 413) throw invalid({ body: msg('Send well-formed JSON.') });
    throw new Refusal(
      'too_large',
      msg('This request is too large. The limit is {{max}} KB.', { max: MAX_KILOBYTES }),
    );
  }
}
