import { useState } from 'react';
import { useAlongWith } from '../../hooks/booking/useAlongWith';
import { useMoveAppointment } from '../../hooks/booking/useDayBook';
import { now } from '../../utils/clock';
import { formatWhen } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { minutesOfSlot } from '../../utils/slotDisplay';
import { toast } from '../../utils/toast';
import { toastChange } from '../../utils/toastChange';
import { confirm } from '../common';

const lacksType = (type, doctor) =>
  ({
    clinic: t('{{doctor}} does not offer clinic visits. Choose another doctor.', { doctor }),
    remote: t('{{doctor}} does not offer audio visits. Choose another doctor.', { doctor }),
    video: t('{{doctor}} does not offer video visits. Choose another doctor.', { doctor }),
  })[type];

// How a slot fits a visit less well than the one that it has.
function warningsOf(appointment, slot) {
  const [booked, minutes] = [appointment, slot].map(minutesOfSlot);
  const keptFor = slot.purpose !== appointment.purpose && slot.purpose;
  return [
    minutes < booked &&
      t('This slot is shorter: {{minutes}} minutes, not {{booked}}.', { minutes, booked }),
    keptFor === 'sick' && t('This slot is kept for sick visits.'),
    keptFor === 'checkup' && t('This slot is kept for checkups.'),
  ].filter(Boolean);
}

// While a visit is being moved, a free slot of any day or doctor takes it.
export function useMoving(timezone) {
  const [moving, setMoving] = useState(null);
  const { ask } = useAlongWith();
  const { run } = useMoveAppointment((appointment, { alongWith }) => {
    const count = alongWith.length + 1;
    toastChange(
      t('{{count}} visits moved.', { count, defaultValue_one: 'Visit moved.' }),
      appointment,
    );
    setMoving(null);
  });

  async function moveTo({ doctor, slot, consultTypes }) {
    if (!consultTypes.includes(moving.type)) {
      return toast(lacksType(moving.type, doctor.fullName), { tone: 'bad' });
    }
    const when = ({ startsAt }) => formatWhen(startsAt, timezone, now());
    const to = t('To: {{when}}, with {{doctor}}', { when: when(slot), doctor: doctor.fullName });
    const from = t('From: {{when}}, with {{doctor}}', {
      when: when(moving),
      doctor: moving.doctor.fullName,
    });
    const agreed = await confirm({
      title: t('Move the visit for {{child}}?', { child: moving.child.fullName }),
      message: [`${to}\n${from}`, ...warningsOf(moving, slot)].join('\n\n'),
      confirmLabel: t('Yes, move it'),
      cancelLabel: t('Do not move'),
    });
    if (!agreed) return;
    const alongWith = (await ask(moving, 'reschedule')).map(({ id }) => id);
    run({ id: moving.id, doctorId: doctor.id, startsAt: slot.startsAt, alongWith });
  }
  return { moving, setMoving, moveTo };
}
