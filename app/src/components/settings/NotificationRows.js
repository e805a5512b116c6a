import { msg } from '../../../../rules/text.js';
import { useSession } from '../../context/SessionContext';
import { useNotification } from '../../hooks/account/useAccountForms';
import {
  canSchedule,
  mayDelayAlarms,
  openAlarmSettings,
  useAlertPermission,
} from '../../hooks/notices/useAlertPermission';
import { t } from '../../utils/i18n';
import { ListRow, RowGroup } from '../common';
import { ToggleRow } from '../inputs';
import { AlertsRow } from './AlertsRow';

const messages = { kind: 'messages', icon: 'chat', title: msg('New messages') };

const ROWS_OF_ROLE = {
  guardian: [
    messages,
    {
      kind: 'queue',
      icon: 'format-list-numbered',
      title: msg('Your turn'),
      subtitle: msg("Time to come in, you're next, or the doctor is ready or late"),
    },
    {
      kind: 'visits',
      icon: 'event',
      title: msg('Visit changes'),
      subtitle: msg('Booked, moved, canceled, or needs rescheduling'),
    },
    {
      kind: 'reminders',
      icon: 'alarm',
      title: msg('Reminders'),
      subtitle: msg('Before a visit'),
    },
    {
      kind: 'records',
      icon: 'description',
      title: msg('New records'),
      subtitle: msg('Added by a doctor'),
    },
  ],
  doctor: [messages],
  staff: [messages],
};

const NotificationRow = ({ kind, icon, title, subtitle }) => (
  <ToggleRow icon={icon} title={t(title)} subtitle={t(subtitle)} {...useNotification(kind)} />
);

// What this device cannot do, although its alerts are on.
function limitOfAlerts(role) {
  if (!canSchedule) return { icon: 'info', title: t('Alerts come only while this page is open') };
  if (role !== 'guardian' || !mayDelayAlarms()) return null;
  return {
    icon: 'alarm',
    title: t('Get alerts on time'),
    subtitle: t('They can be late unless "Alarms & reminders" is allowed.'),
    onPress: openAlarmSettings,
  };
}

export function NotificationRows() {
  const { role } = useSession().user;
  const rows = ROWS_OF_ROLE[role];
  const permission = useAlertPermission();
  if (!rows) return null;
  const limit = permission === 'granted' && limitOfAlerts(role);
  return (
    <RowGroup
      title={t('Notifications')}
      footnote={t(
        'These turn email and alerts on or off. Badges and banners in the app always show.',
      )}>
      {permission === 'granted' || !permission ? null : <AlertsRow permission={permission} />}
      {limit ? <ListRow {...limit} /> : null}
      {rows.map(row => (
        <NotificationRow key={row.kind} {...row} />
      ))}
    </RowGroup>
  );
}
