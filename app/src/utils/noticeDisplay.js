// How each kind of notice is shown. Its words come from the server, so a kind needs no entry here.
//
// banner   It is about the family's turn, and stands on every screen while it is true.
// lasting  Opening it does not dismiss it: the server withdraws it.
// first    It goes above the others, since a family that misses it comes or waits for nothing.
// onCard   On the visit's day, its card on Home says the same.
const DISPLAY = {
  ready: { icon: 'notifications-active', tone: 'good', banner: true, lasting: true },
  next: { icon: 'notifications-active', tone: 'note', banner: true, lasting: true },
  come_in: { icon: 'directions-walk', tone: 'caution', banner: true, lasting: true },
  moved: { icon: 'update', tone: 'caution', first: true },
  cancelled: { icon: 'event-busy', tone: 'caution', first: true },
  lost_place: { icon: 'event-busy', tone: 'caution', first: true },
  stranded: { icon: 'event-busy', tone: 'caution', first: true, onCard: true },
  restored: { icon: 'event-available', tone: 'good', first: true },
  handed_over: { icon: 'swap-horiz', tone: 'caution', first: true },
  unanswered: { icon: 'chat', tone: 'caution', first: true },
  decision: { icon: 'verified-user', tone: 'note' },
  access: { icon: 'people', tone: 'caution' },
  late: { icon: 'schedule', tone: 'caution', onCard: true },
  earlier_slot: { icon: 'event-available', tone: 'note', lasting: true },
  follow_up: { icon: 'event-repeat', tone: 'note', lasting: true },
  message: { icon: 'chat', tone: 'note', lasting: true },
  record: { icon: 'description', tone: 'note' },
};

export const displayOf = ({ kind }) => DISPLAY[kind] ?? { icon: 'notifications', tone: 'note' };
