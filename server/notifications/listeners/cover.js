// A cover who is named or dropped gains or loses that doctor's threads at once, notices included.
import { announceCovers } from '../cover-news.js';

const afterChangeOfUser = (context, trx, { before }) =>
  before.role === 'doctor' && announceCovers(context, trx, before.id);

export const coverListeners = {
  'schedule.changed': (context, trx, { doctor }) => announceCovers(context, trx, doctor.id),
  'user.changed': afterChangeOfUser,
  'account.deleted': afterChangeOfUser,
};
