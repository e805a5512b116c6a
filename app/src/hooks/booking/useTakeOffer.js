import { CUTOFF_HOURS, isInsideCutoff } from '../../../../rules/appointment-status.js';
import { confirm } from '../../components/common/confirm';
import { useSession } from '../../context/SessionContext';
import { findMoved, rescheduleAppointment } from '../../services/appointments';
import { queryKeys } from '../../services/queryKeys';
import { now } from '../../utils/clock';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { useAction } from '../useAction';

const LOST = 'Another family has just taken that time. You keep your visit, and your turn.';

const confirmInsideCutoff = () =>
  confirm({
    title: t('Take this time?'),
    message: t(
      'It starts in less than {{hours}} hours. Once you take it, only clinic staff can cancel or move the visit.',
      { hours: CUTOFF_HOURS },
    ),
    confirmLabel: t('Yes, take it'),
    cancelLabel: t('Keep my time'),
  });

// Moves a visit to the earlier time that a notice offers.
export function useTakeOffer({ appointmentId, offer }) {
  const isFamily = useSession().user.role === 'guardian';
  const { run, busy } = useAction(() => rescheduleAppointment(appointmentId, offer), {
    findResult: () => findMoved(appointmentId, offer),
    invalidates: [queryKeys.appointments.all, queryKeys.notices, queryKeys.slots.all],
    onSuccess: () => toast('Visit moved to the earlier time.'),
    onError: ({ code, message }) =>
      code === 'slot_taken' ? toast(LOST, { tone: 'note' }) : toast(message, { tone: 'bad' }),
  });

  async function take() {
    const isFinal = isFamily && isInsideCutoff(offer.startsAt, now());
    if (!isFinal || (await confirmInsideCutoff())) run();
  }

  return { run: take, busy };
}
