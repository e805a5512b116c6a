import { userReply } from '../accounts/replies.js';

export const managedUserReply = userReply
  .omit({ phone: true, secondPhone: true })
  .meta({ id: 'ManagedUser' });
