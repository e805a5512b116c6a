import { askForAlerts, openPermissionSettings } from '../../hooks/notices/useAlertPermission';
import { ListRow } from '../common';

const ROWS = {
  default: {
    title: 'Turn on alerts',
    subtitle: 'They are off on this device.',
    onPress: askForAlerts,
  },
  denied: {
    title: 'Alerts are blocked',
    subtitle: openPermissionSettings
      ? "Allow notifications in your phone's Settings."
      : "Allow notifications in the browser's settings for this site.",
    onPress: openPermissionSettings,
  },
  unsupported: {
    title: 'This browser has no alerts',
    subtitle: 'On an iPhone or iPad, add the app to the Home Screen first.',
  },
};

export const AlertsRow = ({ permission }) => (
  <ListRow icon="notifications-off" tone="caution" {...ROWS[permission]} />
);
