import { useSession } from '../../context/SessionContext';
import { AuthenticatorOffer } from '../account/AuthenticatorOffer';
import { AlertsOffer } from './AlertsOffer';
import { CallsToMake } from './CallsToMake';
import { MailWarning } from './MailWarning';
import { NoticeCards } from './NoticeCards';

// What stands above a doctor's or the desk's queue.
export function StaffNotices() {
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
}
