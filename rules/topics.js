// What a `stale` frame can name. The app's query keys start with these, so that one topic
// invalidates every query under it.
export const TOPICS = {
  account: 'account',
  appointments: 'appointments',
  approvals: 'approvals',
  callsToMake: 'calls-to-make',
  children: 'children',
  conversations: 'conversations',
  doctors: 'doctors',
  followUps: 'follow-ups',
  invitations: 'invitations',
  messages: 'messages',
  notices: 'notices',
  queue: 'queue',
  records: 'records',
  slots: 'slots',
};
