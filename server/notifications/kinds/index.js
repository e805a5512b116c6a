// What each kind of news says, and how it travels. Words never hold clinical text.
//
// series    A newer notice of the same series, about the same thing, replaces the older.
// toggle    The switch in Settings that its mail and alerts follow. Without one they always go.
// title, text, path   What the app shows, and the screen that it opens.
// fields    More for the API, beside the ids.
// say       What the desk says by phone. A kind that has it goes on the "To phone" list.
// mail      subject, opening   These name nobody.
//           details            Lines below. `named` is false for an unconfirmed address.
//           delayMs            How long it waits, so that it can still be withdrawn.
//           isUrgent           It goes ahead of other mail.
//           unlessSeen         It is dropped when an app in view has shown the notice.
//           oncePerSeries      A notice that replaces another sends none.
//           outlivesNotice     It goes out even if its notice is replaced or withdrawn first.
//
// Each function takes the notice's facts, with its ids. A kind with no `series` is only mailed.
import { accessKinds } from './access.js';
import { appointmentKinds } from './appointments.js';
import { chartKinds } from './chart.js';
import { followUpKinds } from './follow-ups.js';
import { importKinds } from './imports.js';
import { offerKinds } from './offers.js';
import { queueKinds } from './queue.js';

export const KINDS = {
  ...appointmentKinds,
  ...queueKinds,
  ...chartKinds,
  ...importKinds,
  ...accessKinds,
  ...offerKinds,
  ...followUpKinds,
};
