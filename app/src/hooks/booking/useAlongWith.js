import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { outcomeOf } from '../../../../rules/appointment-status.js';
import { visitsAlongWith } from '../../../../rules/trips.js';
import { confirm } from '../../components/common/confirm';
import { useSession } from '../../context/SessionContext';
import { fetchAppointments } from '../../services/appointments';
import { queryKeys } from '../../services/queryKeys';
import { now } from '../../utils/clock';
import { formatAppointmentTime } from '../../utils/dates';
import { t } from '../../utils/i18n';

const lineOf = visit =>
  t('{{child}} at {{time}}, with {{doctor}}', {
    child: visit.child.fullName,
    time: formatAppointmentTime(visit),
    doctor: visit.doctor.fullName,
  });

const QUESTIONS = {
  cancel: (child, count) => ({
    title: t('Cancel these visits too?', { count, defaultValue_one: 'Cancel this visit too?' }),
    confirmLabel: t('Cancel all', { count, defaultValue_one: 'Cancel both' }),
    cancelLabel: t('Cancel only the visit for {{child}}', { child }),
    danger: true,
  }),
  reschedule: (child, count) => ({
    title: t('Move these visits too?', { count, defaultValue_one: 'Move this visit too?' }),
    confirmLabel: t('Move all', { count, defaultValue_one: 'Move both' }),
    cancelLabel: t('Move only the visit for {{child}}', { child }),
  }),
};

// `ask(appointment, action)` asks whether the siblings' visits on that trip are canceled or
// moved too, and resolves to those that are.
export function useAlongWith() {
  const queryClient = useQueryClient();
  const { role } = useSession().user;
  const [isLooking, setIsLooking] = useState(false);

  // A family's app has its visits already. If none can be fetched, only the one visit is changed.
  async function visitsOfFamily({ date, guardian }) {
    const kept = queryClient.getQueryState(queryKeys.appointments.list({ view: 'upcoming' }));
    if (role === 'guardian' && kept?.data && !kept.isInvalidated) {
      return kept.data.pages.flatMap(page => page.items);
    }
    setIsLooking(true);
    try {
      const guardianId = role === 'staff' ? guardian.id : undefined;
      return (await fetchAppointments({ date, guardianId })).items;
    } catch {
      return [];
    } finally {
      setIsLooking(false);
    }
  }

  async function ask(appointment, action) {
    const others = visitsAlongWith(appointment, await visitsOfFamily(appointment)).filter(
      visit =>
        visit.childId !== appointment.childId && !outcomeOf(action, visit, role, now()).refusal,
    );
    if (others.length === 0) return [];
    const question = QUESTIONS[action](appointment.child.fullName, others.length);
    return (await confirm({ ...question, message: others.map(lineOf).join('\n') })) ? others : [];
  }

  return { ask, isLooking };
}
