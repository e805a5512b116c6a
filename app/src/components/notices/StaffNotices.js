import { useSession } from '../../context/SessionContext';
import { AlertsOffer } from './AlertsOffer';
import { CallsToMake } from './CallsToMake';
import { NoticeCards } from './NoticeCards';

// What stands above a doctor's or the desk's queue.
export function StaffNotices() {
  const isDesk = useSession().user.role === 'staff';
  return (
    <>
      <NoticeCards />
      {isDesk ? <CallsToMake /> : null}
      <AlertsOffer />
    </>
  );
}
