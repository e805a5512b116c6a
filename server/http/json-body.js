import getRawBody from 'raw-body';
import { invalid, Refusal } from './refusal.js';

const MAX_KILOBYTES = 64;

// Reads the body as JSON whatever type it claims, since scripts often leave that out. Unlike
// express.json, it refuses an oversized one at once rather than after hearing it to the end.
export async function readJsonBody(request) {
  try {
    const text = await getRawBody(request, {
      length: request.headers['content-length'],
      limit: MAX_KILOBYTES * 1024,
      encoding: 'utf8',
    });
    return text === '' ? {} : JSON.parse(text);
  } catch (error) {
    // The rest is dropped as it comes, or the sender would see a broken pipe and not the answer.
    request.resume();
    if (error.status !== 413) throw invalid({ body: 'Send well-formed JSON.' });
    throw new Refusal('too_large', `This request is too large. The limit is ${MAX_KILOBYTES} KB.`);
  }
}
