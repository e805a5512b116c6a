import { useSession } from '../../context/SessionContext';
import { useUnsentIn } from '../../hooks/messages/useUnsent';
import { t } from '../../utils/i18n';
import { Notice } from '../common';
import { Composer } from './Composer';
import { DoctorHasLeft } from './DoctorHasLeft';

export function ThreadFooter({ conversation, onMoveOn }) {
  const isFamily = useSession().user.role === 'guardian';
  const isLate = useUnsentIn(conversation).some(entry => entry.isLate);
  return (
    <>
      {isLate ? (
        <Notice
          role="alert"
          tone="caution"
          message={isFamily ? t('Not delivered yet. Call if urgent.') : t('Not delivered yet.')}
          className="py-2"
        />
      ) : null}
      {conversation.open === false ? (
        <DoctorHasLeft conversation={conversation} />
      ) : (
        <Composer {...{ conversation, onMoveOn }} />
      )}
    </>
  );
}
