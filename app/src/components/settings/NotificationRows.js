import { useSession } from '../../context/SessionContext';
import { useNotification } from '../../hooks/account/useAccountForms';
import { RowGroup, ToggleRow } from '../common';

const messages = { kind: 'messages', icon: 'chat', title: 'New messages' };

const ROWS_OF_ROLE = {
  guardian: [
    messages,
    {
      kind: 'queue',
      icon: 'format-list-numbered',
      title: 'Your turn',
      subtitle: "You're next, or the doctor is ready",
    },
    {
      kind: 'visits',
      icon: 'event',
      title: 'Visit changes',
      subtitle: 'Booked, moved or cancelled',
    },
    {
      kind: 'reminders',
      icon: 'alarm',
      title: 'Reminders',
      subtitle: 'By e-mail, the day before a visit',
    },
  ],
  doctor: [messages],
  staff: [messages],
};

const NotificationRow = ({ kind, ...row }) => <ToggleRow {...row} {...useNotification(kind)} />;

export function NotificationRows() {
  const rows = ROWS_OF_ROLE[useSession().user.role];
  if (!rows) return null;
  return (
    <RowGroup title="Notifications" footnote="Unread badges always show.">
      {rows.map(row => (
        <NotificationRow key={row.kind} {...row} />
      ))}
    </RowGroup>
  );
}
