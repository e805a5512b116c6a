import { CUTOFF_HOURS, isInsideCutoff } from '../../../../rules/appointment-status.js';
import { visitsAlongWith } from '../../../../rules/trips.js';
import { confirm } from '../../components/common/confirm';
import { useSession } from '../../context/SessionContext';
import { findMoved, rescheduleAppointment } from '../../services/appointments';
import { queryKeys } from '../../services/queryKeys';
import { now } from '../../utils/clock';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { useAppointments } from '../appointments/useAppointments';
import { useAction } from '../useAction';

// What a family should know first: that the move is final, or that it splits up siblings.
function warningsOf({ appointmentId, offer }, upcoming) {
  const visit = upcoming.find(({ id }) => id === appointmentId);
  const names = (visit ? visitsAlongWith(visit, upcoming) : [])
    .filter(({ childId }) => childId !== visit.childId)
    .map(({ child }) => child.fullName);
  return [
    isInsideCutoff(offer.startsAt, now()) &&
      t(
        'It starts in less than {{hours}} hours. Once you take it, only clinic staff can cancel or move the visit.',
        { hours: CUTOFF_HOURS },
      ),
    names.length > 0 &&
      t('Only this visit moves. The time for {{names, list}} stays the same.', { names }),
  ].filter(Boolean);
}

// Moves a visit to the earlier time that a notice offers.
export function useTakeOffer({ appointmentId, offer }) {
  const isFamily = useSession().user.role === 'guardian';
  const upcoming = useAppointments({ view: 'upcoming' }, { enabled: isFamily }).data ?? [];
  const { run, busy } = useAction(() => rescheduleAppointment(appointmentId, offer), {
    findResult: () => findMoved(appointmentId, offer),
    invalidates: [queryKeys.appointments.all, queryKeys.notices, queryKeys.slots.all],
    onSuccess: () => toast(t('Visit moved to the earlier time.')),
    onError: ({ code, message }) =>
      code === 'slot_taken'
        ? toast(t('Another family just took that time. You keep your visit, and your turn.'), {
            tone: 'note',
          })
        : toast(message, { tone: 'bad' }),
  });

  async function take() {
    const warnings = isFamily ? warningsOf({ appointmentId, offer }, upcoming) : [];
    const question = {
      title: t('Take this time?'),
      message: warnings.join('\n\n'),
      confirmLabel: t('Yes, take it'),
      cancelLabel: t('Keep my time'),
    };
    if (warnings.length === 0 || (await confirm(question))) run();
  }

  return { run: take, busy };
}
