import { formatAppointmentWhen } from '../../../../rules/clinic-time.js';
import { now } from '../../utils/clock';

const START = {
  clinic: { label: 'Call in', icon: 'campaign' },
  remote: { label: 'Start call', icon: 'call' },
  video: { label: 'Start video', icon: 'videocam' },
};

// Each action's button: its label and icon, the `question` to confirm first, and the toast once it
// is `done`.
export const ACTION_BUTTONS = {
  'check-in': ({ status, child }) =>
    status === 'no_show'
      ? { label: 'Back to queue', icon: 'low-priority', done: `${child.fullName} is in the queue.` }
      : { label: 'Check in', icon: 'how-to-reg', done: `${child.fullName} is checked in.` },
  start: ({ type }) => START[type],
  'wait-elsewhere': () => ({ label: 'Wait somewhere else', icon: 'directions-walk' }),
  arrive: ({ child }) => ({
    label: 'Arrived',
    icon: 'how-to-reg',
    done: `${child.fullName} is here.`,
  }),
  complete: ({ status }) => ({
    label: status === 'in_consult' ? 'Complete' : 'Mark as seen',
    icon: 'check',
  }),
  reopen: ({ child }) => ({
    label: 'Take back Complete',
    icon: 'undo',
    done: `The visit for ${child.fullName} is open again.`,
  }),
  return: () => ({ label: 'Return to queue', icon: 'undo' }),
  'undo-check-in': ({ child, scheduled }) =>
    scheduled
      ? { label: 'Undo check-in', icon: 'undo', done: `${child.fullName} is expected again.` }
      : {
          label: 'Undo walk-in',
          icon: 'undo',
          done: `${child.fullName} is out of the queue.`,
          question: {
            title: 'Undo this walk-in?',
            message: `${child.fullName} leaves the queue, and has no visit left to go back to.`,
            confirmLabel: 'Yes, undo it',
            cancelLabel: 'Keep the place',
            danger: true,
          },
        },
  'no-show': ({ child }) => ({
    label: 'Mark no-show',
    icon: 'person-off',
    done: `${child.fullName} is marked as a no-show.`,
  }),
  reschedule: () => ({ label: 'Reschedule', icon: 'edit-calendar' }),
  cancel: appointment => ({
    label: 'Cancel visit',
    icon: 'event-busy',
    variant: 'danger',
    done: 'The visit is cancelled.',
    question: {
      title: 'Cancel this visit?',
      // Worked out only when it is asked: every row of a list has this button.
      get message() {
        const { child, doctor } = appointment;
        const when = formatAppointmentWhen(appointment, now());
        return `${when}. ${child.fullName} will not be seen by ${doctor.fullName}. This cannot be undone.`;
      },
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep the visit',
      danger: true,
    },
  }),
};
