// How an appointment's type and status are shown.
import { isOver, OPEN_STATUSES } from '../../../rules/appointment-status.js';
import { t } from './i18n';

export const TYPE_DISPLAY = {
  clinic: { label: 'In clinic', icon: 'local-hospital' },
  remote: { label: 'Remote', icon: 'call' },
  video: { label: 'Video', icon: 'videocam' },
};

export const STRANDED_DISPLAY = { label: 'Needs a new time', tone: 'caution' };

export const STATUS_DISPLAY = {
  booked: { label: 'Booked', tone: 'brand' },
  checked_in: { label: 'Checked in', tone: 'good' },
  waiting: { label: 'Waiting', tone: 'caution' },
  in_consult: { label: 'In consult', tone: 'note' },
  completed: { label: 'Completed', tone: 'quiet' },
  cancelled: { label: 'Cancelled', tone: 'bad' },
  no_show: { label: 'No-show', tone: 'bad' },
};

// One that is still open after its day says so, until the desk records what became of it.
export const statusDisplay = (appointment, now) =>
  OPEN_STATUSES.includes(appointment.status) && isOver(appointment, now)
    ? { label: t('Not recorded as seen'), tone: 'caution' }
    : STATUS_DISPLAY[appointment.status];

// How the staff see a family that waits elsewhere.
export const awayDisplay = ({ toldToComeIn, travelMinutes }) => ({
  label: toldToComeIn ? t('Away, told to come in') : `${travelMinutes} min away`,
  tone: 'caution',
  icon: 'directions-walk',
});
