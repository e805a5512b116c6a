import { useStatusChange } from '../../hooks/appointments/useStatusChange';
import { t } from '../../utils/i18n';
import { FollowUpButton } from './FollowUpSheet';

// Beside a doctor's Complete: saves when the child should come back, and then completes the visit.
export function CompleteWithFollowUp({ appointment, ...button }) {
  const { run, busy } = useStatusChange(appointment.id, 'complete');
  return (
    <FollowUpButton
      key={appointment.id}
      child={appointment.child}
      saveLabel={t('Save and complete')}
      busy={busy}
      onSaved={() => run()}
      {...button}
    />
  );
}
