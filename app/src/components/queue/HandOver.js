import { useState } from 'react';
import { useOfferedOutcome } from '../../hooks/appointments/useOfferedOutcome';
import { useHandOverForm } from '../../hooks/queue/useHandOverForm';
import { useDesk, useHasColleagues } from '../../hooks/queue/useQueues';
import { t } from '../../utils/i18n';
import { toastChange } from '../../utils/toastChange';
import { Button, IconButton, Text } from '../common';
import { FormSheet } from '../inputs';
import { DoctorChoice, NoDoctorSheet, queuesTaking } from './DoctorChoice';

function handedOverMessage({ items, left }) {
  const { doctor, child } = items[0];
  if (left.length > 0) {
    return t(
      '{{doctor}} takes {{taken}} of the {{total}} visits. The rest need another doctor or a new time.',
      { doctor: doctor.fullName, taken: items.length, total: items.length + left.length },
    );
  }
  return items.length === 1
    ? t('{{doctor}} will see {{child}}.', { doctor: doctor.fullName, child: child.fullName })
    : t('{{doctor}} takes all {{total}} visits.', { doctor: doctor.fullName, total: items.length });
}

function HandOverForm({ title, source, queues, onClose }) {
  const form = useHandOverForm(source, queues, result => {
    if (result.items.length > 0) toastChange(handedOverMessage(result), ...result.items);
    onClose();
  });
  return (
    <FormSheet submitLabel={t('Hand over')} {...{ title, form, onClose }}>
      <DoctorChoice control={form.control} queues={queues} />
      <Text variant="quiet">
        {t('Each visit keeps its time. A child who is waiting gets credit for the wait so far.')}
      </Text>
      {source.staysBookable ? (
        <Text variant="quiet">
          {t(
            'If the doctor is leaving, give them time off too, or families can book the freed slots.',
          )}
        </Text>
      ) : null}
    </FormSheet>
  );
}

// `source` is `{ doctorId }` for a doctor's whole day, with `appointment` for one visit of it.
function HandOverSheet({ title, source, onClose }) {
  const desk = useDesk();
  const queues = queuesTaking(desk.data, source.appointment?.type).filter(
    ({ doctorId }) => doctorId !== source.doctorId,
  );
  if (queues.length === 0) return <NoDoctorSheet {...{ title, desk, onClose }} />;
  return <HandOverForm {...{ title, source, queues, onClose }} />;
}

export function HandOverButton({ appointment, ...props }) {
  const isAllowed = Boolean(useOfferedOutcome('hand-over', appointment)?.status);
  const hasColleagues = useHasColleagues({ enabled: isAllowed });
  const [isOpen, setOpen] = useState(false);
  if (!isAllowed || !hasColleagues) return null;
  const title = t('Hand over: {{child}}', { child: appointment.child.fullName });
  return (
    <>
      <Button
        variant="secondary"
        icon="swap-horiz"
        label={t('Hand over')}
        aria-label={title}
        onPress={() => setOpen(true)}
        {...props}
      />
      {isOpen ? (
        <HandOverSheet
          title={title}
          source={{ doctorId: appointment.doctorId, appointment }}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}

// It stands out for a doctor who is not there.
export function HandOverAllButton({ doctor, isUrgent }) {
  const [isOpen, setOpen] = useState(false);
  const title = t('Hand over all visits: {{doctor}}', { doctor: doctor.fullName });
  const button = { icon: 'swap-horiz', onPress: () => setOpen(true) };
  return (
    <>
      {isUrgent ? (
        <Button pill label={t('Hand over')} aria-label={title} className="gap-1 px-3" {...button} />
      ) : (
        <IconButton label={title} color="link" {...button} />
      )}
      {isOpen ? (
        <HandOverSheet
          title={title}
          source={{ doctorId: doctor.id, staysBookable: !isUrgent }}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}
