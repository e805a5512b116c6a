import { STATUS_DISPLAY } from '../../utils/appointmentDisplay';
import { t } from '../../utils/i18n';

export const appointmentsIn = ({ entries, expected, noShows }) => [
  ...expected,
  ...noShows,
  ...entries.map(entry => entry.appointment),
];

// What has become of a visit whose row only keeps its place in a list that is held still.
export function goneNoteIn(queue, appointmentId) {
  const appointment = appointmentsIn(queue).find(({ id }) => id === appointmentId);
  return appointment ? STATUS_DISPLAY[appointment.status].label : t('Off this list');
}
