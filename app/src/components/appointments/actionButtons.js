import { formatAppointmentWhen } from '../../utils/dates';
import { now } from '../../utils/clock';
import { t } from '../../utils/i18n';

const startButtons = () => ({
  clinic: { label: t('Call in'), icon: 'campaign' },
  remote: { label: t('Start call'), icon: 'call' },
  video: { label: t('Start video'), icon: 'videocam' },
});

// Each action's button: its label and icon, the `question` to confirm first, and the toast once it
// is `done`.
export const ACTION_BUTTONS = {
  'check-in': ({ status, child }) =>
    status === 'no_show'
      ? {
          label: t('Back to queue'),
          icon: 'low-priority',
          done: t('{{child}} is in the queue.', { child: child.fullName }),
        }
      : {
          label: t('Check in'),
          icon: 'how-to-reg',
          done: t('{{child}} is checked in.', { child: child.fullName }),
        },
  start: ({ type }) => startButtons()[type],
  arrive: ({ child }) => ({
    label: t('Arrived'),
    icon: 'how-to-reg',
    done: t('{{child}} is here.', { child: child.fullName }),
  }),
  complete: ({ status }) => ({
    label: status === 'in_consult' ? t('Complete') : t('Mark as seen'),
    icon: 'check',
  }),
  reopen: ({ child }) => ({
    label: t('Undo Complete'),
    icon: 'undo',
    done: t('The visit for {{child}} is open again.', { child: child.fullName }),
  }),
  return: () => ({ label: t('Return to queue'), icon: 'undo' }),
  'undo-check-in': ({ child, scheduled }) =>
    scheduled
      ? {
          label: t('Undo check-in'),
          icon: 'undo',
          done: t('{{child}} is expected again.', { child: child.fullName }),
        }
      : {
          label: t('Undo walk-in'),
          icon: 'undo',
          done: t('{{child}} is out of the queue.', { child: child.fullName }),
          question: {
            title: t('Undo this walk-in?'),
            message: t('{{child}} will leave the queue, and the visit will be canceled.', {
              child: child.fullName,
            }),
            confirmLabel: t('Yes, undo it'),
            cancelLabel: t('Keep in queue'),
            danger: true,
          },
        },
  'no-show': ({ child }) => ({
    label: t('Mark no-show'),
    icon: 'person-off',
    done: `${child.fullName} is marked as a no-show.`,
  }),
  reschedule: () => ({ label: t('Reschedule'), icon: 'edit-calendar' }),
  cancel: appointment => ({
    label: t('Cancel visit'),
    icon: 'event-busy',
    variant: 'danger',
    done: t('The visit is canceled.'),
    question: {
      title: t('Cancel this visit?'),
      // Worked out only when it is asked: every row of a list has this button.
      get message() {
        const { child, doctor } = appointment;
        const when = formatAppointmentWhen(appointment, now());
        return t('{{when}}. {{child}} will not be seen by {{doctor}}. This cannot be undone.', {
          when,
          child: child.fullName,
          doctor: doctor.fullName,
        });
      },
      confirmLabel: t('Yes, cancel it'),
      cancelLabel: t('Keep the visit'),
      danger: true,
    },
  }),
};
