import { t } from '../../utils/i18n';
import { confirm } from './confirm';

export const confirmDiscard = (title, message) =>
  confirm({
    title,
    message,
    confirmLabel: t('Discard'),
    cancelLabel: t('Keep editing'),
    danger: true,
  });
