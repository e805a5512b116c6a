import * as z from 'zod';
import { purpose } from '../../rules/schemas/booking.js';
import { date, id, textOrNull } from '../http/replies.js';
import { childSummary, guardianContacts } from '../users/replies.js';

export const followUpReply = z
  .strictObject({
    id,
    childId: id,
    doctorId: id.nullable(),
    doctorName: textOrNull,
    dueOn: date,
    purpose,
  })
  .meta({ id: 'FollowUp' });

export const overdueReply = followUpReply.extend({ child: childSummary, ...guardianContacts });
