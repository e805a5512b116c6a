import { askForAlerts, openPermissionSettings } from '../../hooks/notices/useAlertPermission';
import { t } from '../../utils/i18n';
import { ListRow } from '../common';

const ROWS = {
  default: () => ({
    title: t('Turn on alerts'),
    subtitle: t('They are off on this device.'),
    onPress: askForAlerts,
  }),
  denied: () => ({
    title: t('Alerts are blocked'),
    subtitle: openPermissionSettings
      ? t("Allow notifications in your phone's Settings.")
      : t("Allow notifications in the browser's settings for this site."),
    onPress: openPermissionSettings,
  }),
  unsupported: () => ({
    title: t('This browser has no alerts'),
    subtitle: t('Keep the app open while you wait for your turn or a reply.'),
  }),
};

export const AlertsRow = ({ permission }) => (
  <ListRow icon="notifications-off" tone="caution" {...ROWS[permission]()} />
);
