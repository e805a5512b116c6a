import * as z from 'zod';
import { date, id, text } from '../http/replies.js';

// Here rather than in `children`, because appointments show it and lie below that folder.
export const childSummary = z
  .strictObject({ id, fullName: text, dateOfBirth: date })
  .meta({ id: 'ChildSummary' });
