import { useSession } from '../../context/SessionContext';
import { useOpenConversation } from '../../hooks/messages/useOpenConversation';
import { t } from '../../utils/i18n';
import { Button, StatusPill } from '../common';

// Says where a message went. Only the family can follow it there.
export function PassedOnNote({ passedTo, childId, className }) {
  const isFamily = useSession().user.role === 'guardian';
  const open = useOpenConversation();
  const label = passedTo.doctorName
    ? t('Passed to {{doctor}}', { doctor: passedTo.doctorName })
    : t('Passed to the front desk');
  return isFamily ? (
    <Button
      variant="link"
      icon="shortcut"
      label={label}
      onPress={() => open({ ...passedTo, childId })}
      className={className}
    />
  ) : (
    <StatusPill tone="note" icon="shortcut" label={label} className="mt-1" />
  );
}
