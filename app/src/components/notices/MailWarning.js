import { useMailIsFailing } from '../../hooks/admin/useServerStatus';
import { t } from '../../utils/i18n';
import { Notice } from '../common';

// For the desk.
export function MailWarning() {
  if (!useMailIsFailing()) return null;
  return (
    <Notice
      role="alert"
      tone="caution"
      message={t(
        'Email is not going out. Call families about anything urgent, and tell your admin.',
      )}
    />
  );
}
