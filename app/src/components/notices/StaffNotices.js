import { memo } from 'react';
import { useSession } from '../../context/SessionContext';
import { useLanguage } from '../../hooks/useLanguage';
import { AuthenticatorOffer } from '../account/AuthenticatorOffer';
import { AlertsOffer } from './AlertsOffer';
import { CallsToMake } from './CallsToMake';
import { MailWarning } from './MailWarning';
import { NoticeCards } from './NoticeCards';

// What stands above a doctor's or the desk's queue.
export const StaffNotices = memo(function StaffNotices() {
  useLanguage();
  const isDesk = useSession().user.role === 'staff';
  return (
    <>
      {isDesk ? <MailWarning /> : null}
      <NoticeCards />
      {isDesk ? <CallsToMake /> : null}
      <AuthenticatorOffer />
      <AlertsOffer />
    </>
  );
});
