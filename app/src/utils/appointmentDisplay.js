// How an appointment's type and status are shown.
import { isOver, OPEN_STATUSES } from '../../../rules/appointment-status.js';
import { msg } from '../../../rules/text.js';
import { t } from './i18n';

// The label is worded each time that it is read, so it follows a change of language.
const labeled = (message, look) =>
  Object.defineProperty(look, 'label', { enumerable: true, get: () => t(message) });

export const TYPE_DISPLAY = {
  clinic: labeled(msg('In clinic'), { icon: 'local-hospital' }),
  remote: labeled(msg('Audio'), { icon: 'call' }),
  video: labeled(msg('Video'), { icon: 'videocam' }),
};

export const STRANDED_DISPLAY = labeled(msg('Needs rescheduling'), { tone: 'caution' });

export const STATUS_DISPLAY = {
  booked: labeled(msg('Booked'), { tone: 'brand' }),
  checked_in: labeled(msg('Checked in'), { tone: 'good' }),
  waiting: labeled(msg('Waiting'), { tone: 'caution' }),
  in_consult: labeled(msg('In visit'), { tone: 'note' }),
  completed: labeled(msg('Completed'), { tone: 'quiet' }),
  cancelled: labeled(msg('Canceled'), { tone: 'bad' }),
  no_show: labeled(msg('No-show'), { tone: 'bad' }),
};

// One that is still open after its day says so, until the desk records what became of it.
export const statusDisplay = (appointment, now) =>
  OPEN_STATUSES.includes(appointment.status) && isOver(appointment, now)
    ? { label: t('Not recorded as seen'), tone: 'caution' }
    : STATUS_DISPLAY[appointment.status];

// How the staff see a family that waits elsewhere.
export const awayDisplay = ({ toldToComeIn, travelMinutes }) => ({
  label: toldToComeIn
    ? t('Away, told to come in')
    : t('{{minutes}} min away', { minutes: travelMinutes }),
  tone: 'caution',
  icon: 'directions-walk',
});
