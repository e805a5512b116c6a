import * as z from 'zod';
import { JPEG, PDF, PNG } from '../../rules/files.js';
import { count, id } from '../http/replies.js';

const pixels = count.optional().describe('Only for a picture.');

export const uploadReply = z.strictObject({
  fileKey: id,
  mime: z.enum([JPEG, PNG, PDF]),
  size: count,
  width: pixels,
  height: pixels,
});
