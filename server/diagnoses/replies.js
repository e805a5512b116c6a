import * as z from 'zod';
import { text } from '../http/replies.js';

export const diagnosisReply = z.strictObject({ code: text, title: text });
